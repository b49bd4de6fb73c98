import { useState, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_ROW_COUNT } from '../../../formats/schedule/limits';
import { formatNumber } from '../../../formats/text/quantityText';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ScreenFrame, ScrollBody } from '../../components/ScreenFrame';
import { SectionHeading } from '../../components/SectionHeading';
import { TextField } from '../../components/TextField';
import { colors } from '../../theme/colors';
import { layoutStyles } from '../../theme/layoutStyles';
import { spacing } from '../../theme/metrics';
import type { ScheduleForm } from './useScheduleForm';

const EXAMPLES = [
  {
    title: 'A list of breakers',
    rows: [
      ['Breaker', 'Label', 'Amps'],
      ['1/3', 'Range', '40'],
      ['5a', 'Hall', '15'],
    ],
  },
  {
    title: 'A list of devices',
    rows: [
      ['Room', 'Device', 'Breaker'],
      ['Kitchen', 'Fridge', '9'],
    ],
  },
];

function ExampleTable({ title, rows }: (typeof EXAMPLES)[number]): JSX.Element {
  return (
    <Card>
      <AppText variant="strong">{title}</AppText>
      <View accessible>
        {rows.map((cells, rowIndex) => (
          <View key={rowIndex} style={styles.exampleRow}>
            {cells.map((cell) => (
              <AppText
                key={cell}
                variant={rowIndex === 0 ? 'captionStrong' : 'caption'}
                style={layoutStyles.fill}
              >
                {cell}
              </AppText>
            ))}
          </View>
        ))}
      </View>
    </Card>
  );
}

interface PasteEntryProps {
  readonly editor: ScheduleForm;
  readonly onContinue: () => void;
}

export function PasteEntry({ editor: { form, request }, onContinue }: PasteEntryProps): JSX.Element {
  const [error, setError] = useState<string>();

  function changeText(text: string): void {
    setError(undefined);
    form.setValue('pastedText', text, { shouldDirty: true });
    // An answer refers to rows and columns by position.
    form.setValue('answers', []);
  }

  function showPreview(): void {
    if (request.text.trim() === '') setError('Paste some cells here first');
    else onContinue();
  }

  return (
    <ScreenFrame
      title="Paste cells"
      footer={<ActionButton label="Preview" tone="primary" onPress={showPreview} />}
    >
      <ScrollBody>
        <AppText color="textSecondary">
          Copy the cells from your spreadsheet, headings included. You see the result before anything is
          saved.
        </AppText>
        <TextField
          label="Spreadsheet cells"
          placeholder="Touch and hold, then choose Paste"
          multiline
          autoCapitalize="none"
          autoCorrect={false}
          value={request.text}
          onChangeText={changeText}
          error={error}
          style={styles.input}
        />
        <SectionHeading title="What works" />
        {EXAMPLES.map((example) => (
          <ExampleTable key={example.title} {...example} />
        ))}
        <AppText variant="caption">
          A two-sided panel schedule works too. Columns can be in any order, with up to{' '}
          {formatNumber(MAX_ROW_COUNT)} rows.
        </AppText>
      </ScrollBody>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 140, fontSize: 15 },
  exampleRow: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
