import { describe, expect, it } from 'vitest';
import { occupyPort } from '../test/occupyPort';
import { resolvePorts } from './ports';

describe('resolvePorts', () => {
  it('names the variable that moves a port in use', async () => {
    const port = await occupyPort();

    await expect(resolvePorts({ PORT: String(port) })).rejects.toThrow('set PORT to a free port');
  });

  it('names a variable that is not a port number', async () => {
    await expect(resolvePorts({ PREVIEW_PORT: 'abc' })).rejects.toThrow('PREVIEW_PORT: ');
  });
});
