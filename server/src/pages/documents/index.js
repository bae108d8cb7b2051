import { DOCUMENT_PATHS, DOCUMENT_VERSIONS } from '@hanip/rules';
import { figuresIn } from './figures.js';
import * as locationTerms from './location-terms.js';
import * as ownerTerms from './owner-terms.js';
import * as privacy from './privacy.js';
import * as support from './support.js';
import * as terms from './terms.js';

// Each gives { title, lead, sections } in each language. A section has a `title`, and any of
// `paragraphs`, `points` and `facts`, which are [name, detail] pairs. All are model-written.
const DOCUMENTS = { terms, locationTerms, privacy, ownerTerms, support };

export function presentDocument({ language, texts, origin }, name) {
  const { title, lead, sections } = DOCUMENTS[name][language](figuresIn(language));
  const version = DOCUMENT_VERSIONS[name];
  const day = new Intl.DateTimeFormat(language, { dateStyle: 'long', timeZone: 'UTC' });
  return {
    head: {
      title,
      description: lead,
      url: origin + DOCUMENT_PATHS[name],
      stylesheet: 'document.css',
    },
    inEffect: version && texts.inEffect(day.format(new Date(version))),
    sections,
  };
}
