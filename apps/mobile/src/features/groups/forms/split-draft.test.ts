import { expect, it } from 'vitest';
import { createSplitDraft, distributeRemainder, findDraftErrorCode, toSplit } from './split-draft';

const MEMBERS = ['ana', 'bruno', 'carla'].map((id) => ({ id }));

function completeDraft(splitMode, texts) {
  const draft = { ...createSplitDraft(), splitMode, [splitMode]: texts };
  return distributeRemainder(draft, toSplit(draft, 10_000, MEMBERS), MEMBERS);
}

it.each([
  ['exact', { ana: '49,99' }, [4_999, 2_501, 2_500]],
  ['exact', { ana: '99,99' }, [9_999, 1]],
  ['exact', { ana: '40', bruno: '0' }, [4_000, 6_000]],
  ['percent', {}, [3_334, 3_333, 3_333]],
])('distributes the remainder of an %s split with %j among the empty fields', (splitMode, texts, expectedValues) => {
  const draft = completeDraft(splitMode, texts);
  const split = toSplit(draft, 10_000, MEMBERS);
  expect(split.participants.map(({ shareMinor, basisPoints }) => shareMinor ?? basisPoints)).toEqual(expectedValues);
  expect(findDraftErrorCode(draft, split)).toBeNull();
});

it.each([{ ana: '101' }, { ana: '100' }, { ana: '1', bruno: '1', carla: '1' }])(
  'distributes nothing with %j',
  (texts) => {
    expect(completeDraft('exact', texts)).toBeNull();
  },
);
