import { describe, expect, it } from 'vitest';
import { parseServerConfig } from './serverConfig';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://glosa:secret@localhost/glosa',
  SMTP_URL: 'smtp://localhost:2525',
  MAIL_FROM: 'Glosa <glosa@example.com>',
};

describe('parseServerConfig', () => {
  it('trusts no origin and no proxy by default', () => {
    expect(parseServerConfig(REQUIRED_VARIABLES)).toMatchObject({ CORS_ORIGINS: [], TRUST_PROXY_HOPS: 0 });
  });

  it('hashes with a bcrypt cost of 10 by default', () => {
    expect(parseServerConfig(REQUIRED_VARIABLES).BCRYPT_COST).toBe(10);
  });

  it('treats an empty variable as unset', () => {
    expect(parseServerConfig({ ...REQUIRED_VARIABLES, PORT: '' }).PORT).toBe(3000);
  });

  it('splits CORS_ORIGINS at commas', () => {
    const config = parseServerConfig({
      ...REQUIRED_VARIABLES,
      CORS_ORIGINS: 'https://a.example, https://b.example',
    });

    expect(config.CORS_ORIGINS).toEqual(['https://a.example', 'https://b.example']);
  });

  it.each([
    ['DATABASE_URL', undefined],
    ['DATABASE_URL', 'mysql://localhost/glosa'],
    ['SMTP_URL', 'localhost:25'],
    ['MAIL_FROM', 'Glosa'],
    ['PORT', '70000'],
  ])('names %s when it is %s', (name, value) => {
    expect(() => parseServerConfig({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(`${name}: `);
  });
});
