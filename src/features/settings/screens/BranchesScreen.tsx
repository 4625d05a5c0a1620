import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { useBranches } from '@/features/branches/api';
import { toLocalDate } from '@/lib/dates';
import {
  Badge,
  Button,
  FloatingActions,
  Icon,
  MenuRow,
  Notice,
  QueryView,
  RowGroup,
  Screen,
  ScrollBody,
} from '@/ui';
import { useCreateBranch, useUpdateBranch } from '../api';
import { NameSheet } from '../components/NameSheet';

export function BranchesScreen() {
  const { t } = useTranslation();
  const query = useBranches();
  const createBranch = useCreateBranch();
  const updateBranch = useUpdateBranch();
  const [isAdding, setIsAdding] = useState(false);
  const [editedBranch, setEditedBranch] = useState<Schemas['BranchSummary'] | null>(null);
  return (
    <Screen title={t('settings.links.Branches')}>
      <ScrollBody>
        <QueryView query={query}>
          {branches => (
            <>
              <RowGroup>
                {branches.map((branch, index) => (
                  <MenuRow
                    key={branch.id}
                    hidesChevron
                    icon="map-marker-outline"
                    label={branch.name}
                    description={t('settings.branches.addedOn', {
                      day: toLocalDate(branch.createdAt),
                    })}
                    accessory={
                      <>
                        {index === 0 && <Badge tone="info" label={t('settings.branches.main')} />}
                        <Icon name="pencil-outline" color="muted" />
                      </>
                    }
                    onPress={() => setEditedBranch(branch)}
                  />
                ))}
              </RowGroup>
              <Notice tone="muted" message={t('settings.branches.explanation')} />
            </>
          )}
        </QueryView>
      </ScrollBody>
      <FloatingActions>
        <Button icon="plus" label={t('settings.branches.add')} onPress={() => setIsAdding(true)} />
      </FloatingActions>
      {isAdding && (
        <NameSheet
          title={t('settings.branches.add')}
          onSave={body => createBranch.mutateAsync({ body })}
          onClose={() => setIsAdding(false)}
        />
      )}
      {editedBranch && (
        <NameSheet
          title={t('settings.branches.rename')}
          name={editedBranch.name}
          onSave={body =>
            updateBranch.mutateAsync({ params: { path: { branch_id: editedBranch.id } }, body })
          }
          onClose={() => setEditedBranch(null)}
        />
      )}
    </Screen>
  );
}
