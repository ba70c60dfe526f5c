import {
  authResponseSchema,
  refreshResponseSchema,
  resetConfirmRequestSchema,
  resetRequestSchema,
  signInRequestSchema,
  signUpRequestSchema,
  type AuthResponse,
  type RefreshResponse,
  type ResetConfirmRequest,
  type ResetRequest,
  type SignInRequest,
  type SignUpRequest,
  type UiLanguage,
} from '@glosa/domain';
import { Body, Controller, HttpCode, HttpStatus, Post, UseGuards } from '@nestjs/common';
import { ApiBearerAuth, ApiCreatedResponse, ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { Public } from '../../common/public.decorator';
import { CurrentSession } from './auth.guard';
import { AuthService } from './auth.service';
import { ClientAddress, ClientRateLimitGuard } from './clientRateLimit.guard';
import { DeviceLanguage } from './deviceLanguage.decorator';
import { PasswordResetService } from './passwordReset.service';
import { SessionService, type Session } from './session.service';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly auth: AuthService,
    private readonly sessions: SessionService,
    private readonly passwordReset: PasswordResetService,
  ) {}

  @Post('signup')
  @Public()
  @UseGuards(ClientRateLimitGuard)
  @ApiCreatedResponse({ standardSchema: authResponseSchema })
  signUp(@Body({ schema: signUpRequestSchema }) body: SignUpRequest): Promise<AuthResponse> {
    return this.auth.signUp(body);
  }

  @Post('signin')
  @Public()
  @UseGuards(ClientRateLimitGuard)
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: authResponseSchema })
  signIn(
    @Body({ schema: signInRequestSchema }) body: SignInRequest,
    @ClientAddress() clientAddress: string,
  ): Promise<AuthResponse> {
    return this.auth.signIn(body, clientAddress);
  }

  @Post('refresh')
  @HttpCode(HttpStatus.OK)
  @ApiBearerAuth()
  @ApiOkResponse({ standardSchema: refreshResponseSchema })
  refreshSession(@CurrentSession() session: Session): Promise<RefreshResponse> {
    return this.auth.refreshSession(session);
  }

  @Post('signout')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiBearerAuth()
  @ApiNoContentResponse()
  signOut(@CurrentSession() session: Session): Promise<void> {
    return this.sessions.deleteSession(session.token);
  }

  @Post('reset')
  @Public()
  @UseGuards(ClientRateLimitGuard)
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  requestReset(
    @Body({ schema: resetRequestSchema }) body: ResetRequest,
    @DeviceLanguage() deviceLanguage: UiLanguage,
  ): Promise<void> {
    return this.passwordReset.requestReset(body.email, deviceLanguage);
  }

  @Post('reset/confirm')
  @Public()
  @UseGuards(ClientRateLimitGuard)
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: authResponseSchema })
  confirmReset(
    @Body({ schema: resetConfirmRequestSchema }) body: ResetConfirmRequest,
  ): Promise<AuthResponse> {
    return this.passwordReset.confirmReset(body);
  }
}
