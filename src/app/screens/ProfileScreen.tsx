import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useBackupAge } from '@/components/backup/useBackupAge'
import { Screen, TabHeader } from '@/components/common/Screen'
import { UnreadableNotice } from '@/components/common/UnreadableNotice'
import { HouseholdCard } from '@/components/profiles/HouseholdCard'
import { ProfileChip } from '@/components/profiles/ProfileChip'
import { DeleteAllRow } from '@/components/settings/DeleteAllRow'
import { ExportRow } from '@/components/settings/ExportRow'
import { HealthSyncRow } from '@/components/settings/HealthSyncRow'
import { PreferencesCard } from '@/components/settings/PreferencesCard'
import { ListRow, RowGroup } from '@/components/ui/ListRow'
import { Section } from '@/components/ui/Section'
import { useEntitlement, useGate } from '@/hooks/useAccess'
import { useSelect } from '@/hooks/useApp'
import { useStack } from '@/hooks/useStack'
import { describeEntitlement } from '@/lib/billing/presenter'
import { scaleStore } from '@/stores/ScaleStore'

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation()
  const scale = useSelect(scaleStore, (state) => state.scale)
  const entitlement = useEntitlement()
  const offerPro = useGate('noAds')
  const backupAge = useBackupAge()
  const { navigate } = useStack()

  return (
    <Screen
      header={
        <TabHeader title={t('common.tabs.Profile')}>
          <ProfileChip />
        </TabHeader>
      }
    >
      <UnreadableNotice />
      <Section title={t('settings.household')}>
        <HouseholdCard />
        <RowGroup>
          <ListRow
            icon="sparkles"
            title={t('paywall.pro')}
            detail={describeEntitlement(entitlement)}
            onPress={entitlement.tier === 'free' ? () => offerPro() : undefined}
          />
        </RowGroup>
      </Section>
      <Section title={t('settings.preferences')}>
        <PreferencesCard />
      </Section>
      <Section title={t('settings.devices')}>
        <RowGroup>
          <ListRow
            icon="bluetooth"
            title={t('settings.scale')}
            detail={scale?.name ?? t('settings.noScale')}
            onPress={() => navigate('ScaleSetup')}
          />
          <HealthSyncRow />
        </RowGroup>
      </Section>
      <Section title={t('settings.data')}>
        <RowGroup>
          <ListRow
            icon="cloud-upload"
            title={t('backup.title')}
            detail={backupAge}
            onPress={() => navigate('Backup')}
          />
          <ListRow
            icon="download"
            title={t('importing.row')}
            detail={t('importing.rowHint')}
            onPress={() => navigate('Import')}
          />
          <ExportRow />
        </RowGroup>
      </Section>
      <Section title={t('settings.about')}>
        <RowGroup>
          <ListRow
            icon="information-circle"
            title={t('about.title')}
            onPress={() => navigate('About')}
          />
          <ListRow
            icon="shield-checkmark"
            title={t('privacy.title')}
            onPress={() => navigate('Privacy')}
          />
        </RowGroup>
      </Section>
      <RowGroup>
        <DeleteAllRow />
      </RowGroup>
    </Screen>
  )
}
