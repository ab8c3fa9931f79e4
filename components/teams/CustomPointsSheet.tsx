import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet, SheetContent } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { parseWholeNumber, validateOptionalText } from '@/lib/forms';
import { useAction } from '@/lib/hooks/useAction';
import { translateMessage } from '@/lib/i18n';
import { MAX_POINT_DELTA, MAX_REASON_LENGTH } from '@/lib/limits';
import { closeSheet } from '@/store/useSheetStore';

// The sign is a control of its own, because the iPhone's number pad has no minus key.
const operations = ['add', 'subtract'] as const;

type Props = { initialReason: string; onSubmit: (delta: number, reason: string) => Promise<void> };

export function CustomPointsSheet({ initialReason, onSubmit }: Props): ReactElement {
  const [operation, setOperation] = useState<(typeof operations)[number]>('add');
  const [amountText, setAmountText] = useState('');
  const [amountError, setAmountError] = useState<string | null>(null);
  const [reason, setReason] = useState(initialReason);
  const reasonError = validateOptionalText(reason, MAX_REASON_LENGTH);

  function changeAmount(text: string): void {
    if (text.startsWith('-')) setOperation('subtract');
    setAmountText(text.replace(/^-/, ''));
    setAmountError(null);
  }

  const submission = useAction(async () => {
    const amount = parseWholeNumber(amountText);
    const isInRange = amount >= 1 && amount <= MAX_POINT_DELTA;
    if (!isInRange) return setAmountError(translateMessage('points.invalidAmount', { max: MAX_POINT_DELTA }));
    if (reasonError) return;
    await onSubmit(operation === 'add' ? amount : -amount, reason);
    closeSheet();
  });

  return (
    <Sheet
      title={translateMessage('points.customTitle')}
      hasUnsavedInput={amountText !== '' || reason !== initialReason}
    >
      <SheetContent buttons={<Button label={translateMessage(`points.${operation}Submit`)} onPress={submission.run} />}>
        <SegmentedControl
          label={translateMessage('points.signLabel')}
          options={operations}
          value={operation}
          getOptionLabel={(option) => translateMessage(`points.${option}`)}
          onChange={setOperation}
        />
        <TextField
          isNumeric
          label={translateMessage('points.amount')}
          value={amountText}
          onChangeText={changeAmount}
          onSubmitEditing={submission.run}
          error={amountError}
          autoFocus
        />
        <TextField
          label={translateMessage('points.reason')}
          placeholder={translateMessage('points.reasonPlaceholder')}
          value={reason}
          onChangeText={setReason}
          onSubmitEditing={submission.run}
          error={reasonError}
          returnKeyType="done"
        />
      </SheetContent>
    </Sheet>
  );
}
