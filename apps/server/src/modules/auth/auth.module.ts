import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { AttemptCounterService } from './attemptCounter.service';
import { AuthController } from './auth.controller';
import { AuthGuard } from './auth.guard';
import { AuthService } from './auth.service';
import { ExpiredRowCleanupService } from './expiredRowCleanup.service';
import { MailService } from './mail.service';
import { PasswordResetService } from './passwordReset.service';
import { SecretHasherService } from './secretHasher.service';
import { SessionService } from './session.service';

@Module({
  controllers: [AuthController],
  providers: [
    { provide: APP_GUARD, useClass: AuthGuard },
    AttemptCounterService,
    AuthService,
    ExpiredRowCleanupService,
    MailService,
    PasswordResetService,
    SecretHasherService,
    SessionService,
  ],
  exports: [AttemptCounterService],
})
export class AuthModule {}
