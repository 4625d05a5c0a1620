import { t as translate } from 'i18next';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Schemas } from '@/api/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { Field, FormScreen, RowGroup, showToast, SwitchRow, useZodForm } from '@/ui';
import { useSetWorkingWeek } from '../api';
import { weekdayNumbers } from '../format';
import { HolidaysSection } from './HolidaysSection';

const schema = z.object({
  workingWeekdays: z.array(z.number()).min(1, { error: () => translate('hr.workingWeek.empty') }),
});

export function WorkingWeekForm({ workingWeek }: { workingWeek: Schemas['WorkingWeek'] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const setWorkingWeek = useSetWorkingWeek();
  const form = useZodForm(schema, workingWeek);
  return (
    <FormScreen
      title={t('hr.workingWeek.title')}
      form={form}
      onSubmit={async body => {
        await setWorkingWeek.mutateAsync({ body });
        showToast(t('common.saved'));
        navigation.goBack();
      }}
    >
      <WeekdaysField control={form.control} />
      <HolidaysSection />
    </FormScreen>
  );
}

function WeekdaysField({ control }: { control: Control<Schemas['WorkingWeek']> }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'workingWeekdays' });
  const namesFromSunday = t('common.weekdays', { returnObjects: true });

  function setWeekday(weekdayNumber: number, isWorking: boolean) {
    field.onChange(
      weekdayNumbers.filter(number =>
        number === weekdayNumber ? isWorking : field.value.includes(number),
      ),
    );
  }

  return (
    <Field
      label={t('hr.workingWeek.days')}
      hint={t('hr.workingWeek.hint')}
      error={fieldState.error?.message}
    >
      <RowGroup>
        {weekdayNumbers.map(weekdayNumber => (
          <SwitchRow
            key={weekdayNumber}
            label={namesFromSunday[weekdayNumber % 7] ?? ''}
            value={field.value.includes(weekdayNumber)}
            onChange={isWorking => setWeekday(weekdayNumber, isWorking)}
          />
        ))}
      </RowGroup>
    </Field>
  );
}
