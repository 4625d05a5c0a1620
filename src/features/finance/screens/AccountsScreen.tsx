import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { MenuRow, QueryView, RowGroup, Screen, ScrollBody, Section, Text } from '@/ui';
import { getAccountName } from '../accountNames';
import { useAccounts } from '../api';

const accountTypes = ['asset', 'liability', 'equity', 'income', 'expense'] as const;

export function AccountsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen title={t('finance.accounts.title')}>
      <ScrollBody>
        <QueryView query={useAccounts()}>
          {accounts =>
            accountTypes.map(type => (
              <Section key={type} title={t(`finance.accounts.types.${type}`)}>
                <RowGroup>
                  {accounts
                    .filter(account => account.type === type)
                    .map(account => (
                      <MenuRow
                        key={account.id}
                        label={getAccountName(account)}
                        leading={
                          <Text isTabular variant="secondary" color="muted" style={styles.code}>
                            {account.code}
                          </Text>
                        }
                        onPress={() =>
                          navigation.navigate('AccountLedger', { accountId: account.id })
                        }
                      />
                    ))}
                </RowGroup>
              </Section>
            ))
          }
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ code: { flexShrink: 0 } });
