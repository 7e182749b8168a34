import type { ImportSummary } from '@streetglow/api/contracts/imports';
import type { TraceVisibility } from '@streetglow/core/activity';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { getErrorMessage } from '../../data/errors.ts';
import { useUserServices } from '../../data/services.ts';
import { ErrorText } from '../../ui/ErrorText.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { OptionSheet } from '../../ui/OptionSheet.tsx';
import { RowGroup } from '../../ui/RowGroup.tsx';
import { formatActivityCount } from '../activities/activity-labels.ts';
import { VISIBILITY_CHOICES, VISIBILITY_OPTIONS } from '../activities/visibility-options.ts';
import { setImportVisibility } from './import-queries.ts';

export function ImportVisibilityRow({ summary }: { summary: ImportSummary }): ReactNode {
  const services = useUserServices();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (visibility: TraceVisibility) => setImportVisibility(services, summary.id, visibility),
  });
  const { label, icon } = VISIBILITY_CHOICES[summary.traceVisibility];

  return (
    <>
      <RowGroup>
        <ListRow
          title="Visibility"
          icon={icon}
          value={isPending ? 'Saving…' : label}
          isDisabled={isPending}
          onPress={() => setIsSheetVisible(true)}
        />
      </RowGroup>
      <ErrorText message={error && getErrorMessage(error)} />
      <OptionSheet
        isVisible={isSheetVisible}
        title="Who sees these routes?"
        message={`This changes the ${formatActivityCount(summary.resultCounts.imported)} added by this import. Your privacy settings still apply.`}
        options={VISIBILITY_OPTIONS}
        value={summary.traceVisibility}
        onChange={mutate}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
