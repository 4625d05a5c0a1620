import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnectionStatus } from '@/api/connection';
import { describeError } from '@/i18n/describeError';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import {
  Button,
  ConfirmationSheet,
  EmptyState,
  FloatingActions,
  Notice,
  Screen,
  ScrollBody,
  StepIndicator,
  type ButtonProps,
} from '@/ui';
import type { ImportResult } from '../api';
import type { ImportFlow } from '../useImportFlow';
import { FileReview } from './FileReview';
import { CheckProgress, ImportProgress } from './ProgressCard';

const stepIndexes = { choosing: 0, checking: 1, reviewing: 1, importing: 2, done: 2 };

interface ImportFlowScreenProps<Result> {
  kind: 'clients' | 'loans' | 'statement';
  flow: ImportFlow<Result>;
  /** Replaces `flow.chooseFile`, for a first step that has fields to check. */
  onChooseFile?: () => void;
  /** The totals, shown before and after the import. */
  renderSummary: (result: Result, isImported: boolean) => ReactNode;
  /** The figures to repeat in the confirmation sheet. */
  renderConfirmation: (result: Result) => ReactNode;
  nextAction?: Pick<ButtonProps, 'label' | 'onPress'>;
  /** The first step. */
  children: ReactNode;
}

export function ImportFlowScreen<Result extends ImportResult>(
  props: ImportFlowScreenProps<Result>,
) {
  const { kind, flow, renderSummary, nextAction } = props;
  const { state } = flow;
  const { t } = useTranslation();
  const { goBack } = useAppNavigation();
  const isOffline = useConnectionStatus() === 'offline';
  const [isConfirming, setIsConfirming] = useState(false);
  const count = 'result' in state ? state.result.acceptedCount : 0;
  const importLabel = t(`imports.${kind}.import`, { count });
  const steps = [t('imports.steps.file'), t('imports.steps.check'), t('imports.steps.import')];
  const doneAction = { label: t('common.done'), onPress: goBack };

  function listActions(): ButtonProps[] {
    const onPress = props.onChooseFile ?? flow.chooseFile;
    const chooseAction = { label: t('imports.chooseFile'), isDisabled: isOffline, onPress };
    switch (state.step) {
      case 'choosing':
        return [{ ...chooseAction, icon: 'file-upload-outline' }];
      case 'reviewing': {
        const importAction = { label: importLabel, onPress: () => setIsConfirming(true) };
        const validAction = count > 0 ? importAction : doneAction;
        const fixAction = { ...chooseAction, label: t('imports.chooseFixedFile') };
        return [
          { label: t('imports.startOver'), variant: 'secondary', onPress: flow.restart },
          state.result.errorCount > 0 ? fixAction : validAction,
        ];
      }
      case 'done':
        return nextAction ? [{ ...doneAction, variant: 'secondary' }, nextAction] : [doneAction];
      default:
        return [];
    }
  }

  return (
    <Screen
      title={t(`imports.${kind}.title`)}
      subtitle={'file' in state ? state.file.name : undefined}
      toolbar={<StepIndicator labels={steps} currentIndex={stepIndexes[state.step]} />}
    >
      {/* The key scrolls each step to its top. */}
      <ScrollBody key={state.step} isRefreshable={false}>
        {'error' in state && <Notice tone="danger" message={describeError(state.error)} />}
        {state.step === 'choosing' && props.children}
        {state.step === 'checking' && <CheckProgress uploadedRatio={flow.uploadedRatio} />}
        {state.step === 'reviewing' && (
          <FileReview result={state.result}>{renderSummary(state.result, false)}</FileReview>
        )}
        {state.step === 'importing' && <ImportProgress uploadedRatio={flow.uploadedRatio} />}
        {state.step === 'done' && (
          <>
            <EmptyState
              icon="check-bold"
              tone="success"
              title={t(`imports.${kind}.imported`, { count })}
              message={t(`imports.${kind}.importedHint`)}
            />
            {renderSummary(state.result, true)}
          </>
        )}
      </ScrollBody>
      <FloatingActions>
        {listActions().map(action => (
          <Button key={action.label} {...action} />
        ))}
      </FloatingActions>
      {isConfirming && state.step === 'reviewing' && (
        <ConfirmationSheet
          title={t('imports.confirmTitle', { action: importLabel })}
          subtitle={state.file.name}
          message={t(`imports.${kind}.confirmMessage`)}
          confirmLabel={importLabel}
          onConfirm={() => void flow.importFile()}
          onClose={() => setIsConfirming(false)}
        >
          {props.renderConfirmation(state.result)}
        </ConfirmationSheet>
      )}
    </Screen>
  );
}
