import { writeFileSync } from 'node:fs';
import { FONT_VARIANTS, TYPEFACES } from '@glosa/page-layout';
import { extractFontMetrics } from './extractFontMetrics';
import { getMetricsPath, openFont } from './fontFiles';

for (const typeface of TYPEFACES) {
  for (const variant of FONT_VARIANTS) {
    const outputPath = getMetricsPath(`${typeface}_${variant}`);
    writeFileSync(outputPath, `${JSON.stringify(extractFontMetrics(openFont(typeface, variant)))}\n`);
    console.log(`Wrote ${outputPath}`);
  }
}
