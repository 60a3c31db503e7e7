import { searchCopies } from '../../../search/indexing';
import { parseQuery } from '../../../search/query';
import { snippetMaker } from '../../../search/snippet';

/** The text side of search, for `[text, query]` pairs. */
export default (pairs) =>
  pairs.map(([ocrText, query]) => ({
    copies: searchCopies({ note: '', link: null, ocrText }),
    snippet: snippetMaker(parseQuery(query))(ocrText),
  }));
