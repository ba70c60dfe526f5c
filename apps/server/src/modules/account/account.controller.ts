import { settingsSchema, userSchema, type Settings, type User } from '@glosa/domain';
import { Body, Controller, Delete, Get, Header, HttpCode, HttpStatus, Put } from '@nestjs/common';
import { ApiBearerAuth, ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { CurrentSession } from '../auth/auth.guard';
import type { Session } from '../auth/session.service';
import { AccountService } from './account.service';

@ApiBearerAuth()
@Controller('account')
export class AccountController {
  constructor(private readonly account: AccountService) {}

  @Get()
  @Header('Cache-Control', 'no-store')
  @ApiOkResponse({ standardSchema: userSchema })
  getAccount(@CurrentSession() { userId }: Session): Promise<User> {
    return this.account.getAccount(userId);
  }

  @Put()
  @ApiOkResponse({ standardSchema: userSchema })
  pushSettings(
    @CurrentSession() { userId }: Session,
    @Body({ schema: settingsSchema }) settings: Settings,
  ): Promise<User> {
    return this.account.pushSettings(userId, settings);
  }

  @Delete()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  deleteAccount(@CurrentSession() { userId }: Session): Promise<void> {
    return this.account.deleteAccount(userId);
  }
}
