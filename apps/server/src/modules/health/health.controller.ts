import { Controller, Get } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { Public } from '../../common/public.decorator';
import { DatabaseService } from '../../database/database.service';

@Public()
@Controller('health')
export class HealthController {
  constructor(private readonly database: DatabaseService) {}

  @Get()
  async checkHealth(): Promise<{ status: 'ok' }> {
    await this.database.orm.execute(sql`SELECT 1`);
    return { status: 'ok' };
  }
}
