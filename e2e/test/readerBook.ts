import { createEpub } from '@glosa/book-parser/test';

export const READER_BOOK_TITLE = 'The Harbour House';

const PROSE = `
<p>The ferry left us at the end of the pier a little after six, and by then the rain had thinned to a mist.
Above the harbour stood the weathered house that my aunt had described in her letters, its shutters closed
against the wind.</p>
<p>I had nearly given up hope of finding anyone at home when a lamp moved behind an upper window. Someone came
slowly down the stairs, drew back two bolts, and stood peering at me over the chain.</p>
<p>“You are <em>late</em>,” she said. “We expected you on Tuesday, and the soup has not improved with
waiting.”</p>
<p>She led me along a narrow passage hung with charts of the coast. Each of them was marked in red ink, and all
the marks lay close to one small island, a mile or so beyond the point. I meant to ask about it, but the kitchen
was warm and I was very tired, and so the question had to wait until the morning.</p>`;

const REFERENCES = `
<p>The <b>logbook</b> lay open.<a epub:type="noteref" href="chapter5.xhtml#note"><sup>1</sup></a> It named the
<a href="chapter4.xhtml">island</a> and an <a href="https://example.com/almanac">almanac</a>.</p>
<blockquote><p>The tide goes out, the tide comes in,<br/>The lamp is lit, the nights begin.</p></blockquote>
<ol><li>Trim the wick.</li><li>Wind the clock.</li></ol>
<table><tr><th>Day</th><th>High water</th></tr><tr><td>Monday</td><td>6:10</td></tr></table>
<table>${`<tr>${'<td>Northwesterly</td>'.repeat(9)}</tr>`.repeat(4)}</table>`;

const CHART = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="360" viewBox="0 0 600 360">
<rect width="600" height="360" fill="#cfe2f9"/><path d="M0 0h260q-30 130-130 170T0 360z" fill="#e6d3a3"/>
<ellipse cx="430" cy="210" rx="60" ry="36" fill="#e6d3a3" stroke="#c62f2f" stroke-width="4"/></svg>`;

/** Five chapters: prose, references and tables, an image, prose, and a note on the last page. */
export function createReaderBook(): Promise<Uint8Array> {
  const chapters = {
    'I. The Harbour': PROSE.repeat(6),
    'II. The Logbook': REFERENCES,
    'III. The Chart': '<p><img src="chart.svg" alt="A chart of the coast"/></p>',
    'IV. The Island': `${PROSE.repeat(6)}<p>At last we saw the lighthouse.</p>`,
    Notes:
      '<aside id="note" epub:type="footnote"><p>Kept by the <i>harbourmaster</i> since 1871.</p></aside>',
  };
  return createEpub({
    title: READER_BOOK_TITLE,
    author: 'Edith Marlow',
    hasCover: false,
    chapters: Object.entries(chapters).map(([title, html]) => ({ title, html: `<h2>${title}</h2>${html}` })),
    files: { 'OEBPS/chart.svg': CHART },
  });
}
