import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet, SheetContent } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useAction } from '@/lib/hooks/useAction';
import { useNameField } from '@/lib/hooks/useNameField';
import { translateMessage } from '@/lib/i18n';
import { MAX_GROUP_NAME_LENGTH } from '@/lib/limits';
import { closeSheet } from '@/store/useSheetStore';

type Props = {
  title: string;
  submitLabel: string;
  initialName?: string;
  hint?: string;
  onSubmit: (name: string) => Promise<unknown>;
};

export function GroupNameSheet({ title, submitLabel, initialName = '', hint, onSubmit }: Props): ReactElement {
  const nameField = useNameField(initialName, MAX_GROUP_NAME_LENGTH);
  const submission = useAction(async () => {
    if (!nameField.validate()) return;
    await onSubmit(nameField.name);
    closeSheet();
  });

  return (
    <Sheet title={title} hasUnsavedInput={nameField.isDirty}>
      <SheetContent buttons={<Button label={submitLabel} onPress={submission.run} />}>
        <TextField
          {...nameField.inputProps}
          label={translateMessage('groups.nameLabel')}
          placeholder={translateMessage('groups.namePlaceholder')}
          onSubmitEditing={submission.run}
          returnKeyType="done"
          selectTextOnFocus
          autoFocus
        />
        {hint !== undefined && <Text color="textSecondary">{hint}</Text>}
      </SheetContent>
    </Sheet>
  );
}
