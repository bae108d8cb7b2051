import {
  anyHeaders,
  anyJson,
  anyUrlPart,
  AWKWARD_HEADERS,
  AWKWARD_JSON,
  AWKWARD_URL_PARTS,
} from './awkward.js';

const JSON_VALUES = { awkward: AWKWARD_JSON, anyValue: anyJson, runs: 10 };
const URL_VALUES = { awkward: AWKWARD_URL_PARTS, anyValue: anyUrlPart, runs: 10 };

// Each spoiler puts one bad value in one place of a valid call, and leaves the rest valid, so that
// the value gets as far into the server as it can.
export const SPOILERS = [
  {
    part: 'body',
    ...JSON_VALUES,
    placesIn: ({ body }) => (body ? pathsIn(body) : []),
    spoil: (call, path, json) => ({ ...call, bytes: jsonWith(call.body, path, json) }),
  },
  {
    part: 'id',
    ...URL_VALUES,
    placesIn: (call, route) => route.match(/(?<=:)\w+/g) ?? [],
    spoil: (call, name, value) => ({ ...call, ids: { ...call.ids, [name]: value } }),
  },
  {
    part: 'query value',
    ...URL_VALUES,
    placesIn: ({ query = {} }) => Object.keys(query),
    spoil: withQuery,
  },
  {
    part: 'repeat of a query value',
    ...URL_VALUES,
    placesIn: ({ query = {} }) => Object.keys(query),
    spoil: (call, name, value) => withQuery(call, name, `${call.query[name]}&${name}=${value}`),
  },
  {
    part: 'half of a cursor',
    ...URL_VALUES,
    placesIn: ({ query }) => (query?.cursor ? [0, 1] : []),
    spoil: (call, index, value) =>
      withQuery(call, 'cursor', call.query.cursor.split('_').with(index, value).join('_')),
  },
  {
    part: 'side of a box',
    ...URL_VALUES,
    placesIn: ({ query }) => (query?.bbox ? [0, 1, 2, 3] : []),
    spoil: (call, index, value) => withQuery(call, 'bbox', [0, 0, 0, 0].with(index, value).join()),
  },
  {
    part: 'header',
    awkward: AWKWARD_HEADERS,
    anyValue: anyHeaders,
    runs: 2,
    placesIn: () => ['headers'],
    spoil: (call, _, headers) => ({ ...call, headers: { ...call.headers, ...headers } }),
  },
];

function withQuery(call, name, value) {
  return { ...call, query: { ...call.query, [name]: value } };
}

// Such as [], ['slots'], ['slots', '0'] and ['slots', '0', 'start'].
function pathsIn(value) {
  const children = typeof value === 'object' ? Object.entries(value) : [];
  return [[], ...children.flatMap(([key, child]) => pathsIn(child).map((path) => [key, ...path]))];
}

function jsonWith(body, path, json) {
  if (path.length === 0) return json;
  const copy = structuredClone(body);
  const parent = path.slice(0, -1).reduce((value, key) => value[key], copy);
  parent[path.at(-1)] = 'HERE';
  return JSON.stringify(copy).replace('"HERE"', () => json);
}
