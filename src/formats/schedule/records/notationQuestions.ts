import type { DecisionLog } from '../DecisionLog';
import { quoteText } from '../scheduleText';

// The readings of a breaker number that hold for a whole sheet. Each `ask` returns undefined until answered.

export function inferMissingSlot(decisions: DecisionLog): 'unknown' | 'above' {
  return decisions.inferValue<'unknown' | 'above'>(
    {
      id: 'missingSlot',
      topic: 'wiring',
      title: 'Rows with no breaker number',
      options: [
        { value: 'unknown', label: 'Their breaker is not known' },
        { value: 'above', label: 'They are on the breaker in the row above' },
      ],
    },
    'unknown',
  );
}

export function askAboutMissingPanel(decisions: DecisionLog): 'above' | 'separate' | undefined {
  return decisions.askQuestion({
    id: 'missingPanel',
    topic: 'wiring',
    title: 'Some rows name no panel. Where do they belong?',
    options: [
      { value: 'above', label: 'In the last panel named above them' },
      { value: 'separate', label: 'In one panel that the sheet does not name' },
    ],
  });
}

export function askAboutDates(
  decisions: DecisionLog,
  exampleText: string,
  exampleNumber: string,
): 'twoPole' | 'exclude' | undefined {
  return decisions.askQuestion(
    {
      id: 'dates',
      topic: 'wiring',
      title: `Was ${quoteText(exampleText)} typed as breaker ${exampleNumber}?`,
      detail: 'Spreadsheets turn two-pole numbers into dates. Your answer covers every date in the column.',
      options: [
        { value: 'twoPole', label: 'Yes, the dates are two-pole breakers' },
        { value: 'exclude', label: 'No, leave them out' },
      ],
    },
    'twoPole',
  );
}

export function askAboutNumberedPrefix(
  decisions: DecisionLog,
  exampleText: string,
): 'panel' | 'twoPole' | undefined {
  const [head = '', tail = ''] = exampleText.split('-');
  return decisions.askQuestion({
    id: 'numberedPrefix',
    topic: 'wiring',
    title: `What does ${quoteText(exampleText)} mean?`,
    options: [
      { value: 'panel', label: `Panel ${head}, breaker ${tail}` },
      { value: 'twoPole', label: `A two-pole breaker in slots ${head} and ${tail}` },
    ],
  });
}

export function askAboutSidePrefix(
  decisions: DecisionLog,
  leftPrefix: string,
  rightPrefix: string,
): 'rows' | 'reversedRows' | 'printed' | 'panels' | undefined {
  const left = leftPrefix.toUpperCase();
  const right = rightPrefix.toUpperCase();
  const reversedOption = {
    value: 'reversedRows',
    label: 'Right side, row 1',
    detail: `${right}1 is beside it, on the left`,
  } as const;
  return decisions.askQuestion({
    id: 'sidePrefix',
    topic: 'wiring',
    title: `What does ${left}1 mean?`,
    options: [
      { value: 'rows', label: 'Left side, row 1', detail: `${right}1 is beside it, on the right` },
      ...(left === 'A' ? [reversedOption] : []),
      { value: 'panels', label: `Panel ${left}, slot 1`, detail: `${right}1 is in another panel` },
      { value: 'printed', label: 'Just breaker 1', detail: 'The number alone is what the panel shows' },
    ],
  });
}

export function askAboutSideSuffix(
  decisions: DecisionLog,
  exampleNumber: string,
): 'halves' | 'reversedHalves' | 'rows' | 'printed' | undefined {
  const [left, right] = [`${exampleNumber}L`, `${exampleNumber}R`];
  return decisions.askQuestion({
    id: 'sideSuffix',
    topic: 'wiring',
    title: `Are ${left} and ${right} tandem halves or columns?`,
    options: [
      {
        value: 'halves',
        label: 'Halves of one tandem',
        detail: `${left} becomes ${exampleNumber}a and ${right} becomes ${exampleNumber}b`,
      },
      {
        value: 'reversedHalves',
        label: 'Halves, the other way round',
        detail: `${left} becomes ${exampleNumber}b and ${right} becomes ${exampleNumber}a`,
      },
      {
        value: 'rows',
        label: 'Left and right columns',
        detail: `Both are in row ${exampleNumber}. A number with no letter is the one on the panel.`,
      },
      { value: 'printed', label: `Just breaker ${exampleNumber}`, detail: 'The letter only notes its side' },
    ],
  });
}

export function askAboutRepeatedNumbers(decisions: DecisionLog): 'rows' | 'printed' | undefined {
  return decisions.askQuestion(
    {
      id: 'repeatedNumbers',
      topic: 'wiring',
      title: 'Both sides use the same numbers. What are they?',
      options: [
        { value: 'rows', label: 'Rows, counted from the top of each side' },
        { value: 'printed', label: 'The breaker numbers on the panel' },
      ],
    },
    'rows',
  );
}
