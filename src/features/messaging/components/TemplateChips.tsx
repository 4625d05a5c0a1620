import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { Chip, ChipBar, Field } from '@/ui';
import { useSmsTemplates } from '../api';
import { getTemplateName } from '../descriptions';

/** Staff do not confirm payments or disbursements by hand. */
const SELECTABLE_EVENTS: Schemas['SmsEvent'][] = ['due_soon', 'missed', 'custom'];

export function TemplateChips({ onSelect }: { onSelect: (body: string) => void }) {
  const { t } = useTranslation();
  const { data = [] } = useSmsTemplates();
  const templates = data.filter(template => SELECTABLE_EVENTS.includes(template.event));
  if (templates.length === 0) {
    return null;
  }
  return (
    <Field label={t('messaging.startFromTemplate')}>
      <ChipBar>
        {templates.map(template => (
          <Chip
            key={template.id}
            label={getTemplateName(template)}
            onPress={() => onSelect(template.body)}
          />
        ))}
      </ChipBar>
    </Field>
  );
}
