import fc from 'fast-check';

/** Set `FUZZ_SEED` and `FUZZ_RUN_FACTOR` to generate other inputs, or more of them. */
export function getFuzzParameters(runCount) {
  return { seed: Number(process.env.FUZZ_SEED ?? 1), numRuns: runCount * Number(process.env.FUZZ_RUN_FACTOR ?? 1) };
}

export function selectSample(items, itemCount) {
  const { seed, numRuns } = getFuzzParameters(itemCount);
  const length = Math.min(numRuns, items.length);
  return fc.sample(fc.subarray(items, { minLength: length, maxLength: length }), { seed, numRuns: 1 })[0];
}

const BOUNDARY_NUMBERS = [0, -1, 0.5, 2 ** 31, 99_999_999_999, 2 ** 53, 1e300];
const BOUNDARY_STRINGS = [
  ...['', ' ', '\0', '\ud800', '__proto__', "'); --\\", 'x'.repeat(3_000), '00000000-0000-4000-8000-000000000000'],
  ...['0000-01-01', '1970-01-01', '2027-02-30', '2100-12-31', '9999-12-31T23:59:59.999Z'],
];
/** JSON text, because `JSON.stringify` cannot write the last three. */
const OTHER_TYPES = [
  ...['null', 'true', '7', '"x"', '[]', '[null]', '{}', '{"toString":1,"length":1}'],
  ...['{"__proto__":{}}', '1e999', '['.repeat(7_000) + ']'.repeat(7_000)],
];
const PLACEHOLDER = '<replacement>';

/** `text` with a few characters replaced. */
export function createTextMutation(text) {
  const insertion = fc.oneof(fc.string({ unit: 'binary', maxLength: 3 }), fc.constantFrom(...'0129-.,;:/"\n\0%'));
  return fc
    .tuple(fc.nat(text.length), fc.nat(3), insertion)
    .map(([index, removedCount, inserted]) => text.slice(0, index) + inserted + text.slice(index + removedCount));
}

export function listStringMutations(text) {
  return [...BOUNDARY_STRINGS, ...fc.sample(createTextMutation(text), getFuzzParameters(3))];
}

function listReplacements(value) {
  const numbers = typeof value === 'number' || value === null ? BOUNDARY_NUMBERS : [];
  const strings = typeof value === 'string' || value === null ? listStringMutations(value ?? '') : [];
  const lists = Array.isArray(value) ? [[...value, ...value]] : [];
  const values = [...numbers, ...strings, ...lists, ...fc.sample(fc.jsonValue(), getFuzzParameters(1))];
  return [...OTHER_TYPES, ...values.map((replacement) => JSON.stringify(replacement))];
}

/** Lists every node of `value`, each with a function that returns the root with that node replaced. */
function listNodes(value, path = '$', replaceNode = (replacement) => replacement) {
  const children = Object.entries(typeof value === 'object' ? (value ?? {}) : {}).flatMap(([key, child]) =>
    listNodes(child, `${path}.${key}`, (replacement) =>
      replaceNode(Object.assign(Array.isArray(value) ? [...value] : { ...value }, { [key]: replacement })),
    ),
  );
  return [{ value, path, replaceNode }, ...children];
}

/** Lists JSON texts that differ from `validValue` in one node, which is omitted, at a boundary or of another type. */
export function listJsonMutations(validValue) {
  return listNodes(validValue).flatMap(({ value, path, replaceNode }) => [
    { label: `${path} omitted`, text: JSON.stringify(replaceNode(undefined)) ?? '' },
    ...listReplacements(value).map((replacement) => ({
      label: `${path}=${replacement.slice(0, 50)}`,
      text: JSON.stringify(replaceNode(PLACEHOLDER)).replace(`"${PLACEHOLDER}"`, () => replacement),
    })),
  ]);
}
