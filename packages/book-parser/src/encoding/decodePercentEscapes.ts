/** Unlike `decodeURIComponent`, accepts a literal `%`, which real file names contain. */
export function decodePercentEscapes(text: string): string {
  return text.replace(/(?:%[\da-f]{2})+/gi, (escapes) => {
    const hexBytes = escapes.slice(1).split('%');
    return new TextDecoder().decode(Uint8Array.from(hexBytes, (hexByte) => Number.parseInt(hexByte, 16)));
  });
}
