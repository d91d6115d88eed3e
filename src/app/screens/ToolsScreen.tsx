import { Fragment, type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Frame } from '@/components/common/Frame'
import { ScrollBody, TabHeader } from '@/components/common/Screen'
import { DraftContext } from '@/components/forms/draft'
import { GoalTool } from '@/components/goals/GoalTool'
import { LogTool } from '@/components/logs/LogTool'
import { ProfileChip } from '@/components/profiles/ProfileChip'
import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { ChipTabs } from '@/components/ui/ChipTabs'
import { choicesOf } from '@/components/ui/choices'
import { EmptyState } from '@/components/ui/EmptyState'
import { useGate, useMayUse } from '@/hooks/useAccess'
import { useSelect } from '@/hooks/useApp'
import { useActiveProfile } from '@/hooks/useHousehold'
import type { FormDraft } from '@/lib/forms/types'
import { LOG_KINDS } from '@/lib/healthLogs/kinds'
import { LOG_TYPES } from '@/lib/validators'
import { settingsStore } from '@/stores/SettingsStore'

const TOOLS = ['goal', ...LOG_TYPES] as const

type Tool = (typeof TOOLS)[number]

function ToolBody({ tool }: { tool: Tool }): ReactNode {
  const { t } = useTranslation()
  const owner = useActiveProfile()
  const feature = tool === 'goal' ? 'goalPlan' : 'tools'
  const allowed = useMayUse(feature)
  const gate = useGate(feature)

  if (allowed && tool !== 'goal') return <LogTool owner={owner} type={tool} />
  return (
    <ScrollBody>
      {allowed ? (
        <GoalTool owner={owner} />
      ) : (
        <Card>
          <EmptyState
            icon={tool === 'goal' ? 'flag' : LOG_KINDS[tool].icon}
            title={t(`logs.tools.${tool}`)}
            message={t(`logs.pitches.${tool}`)}
          >
            <Button
              label={t('paywall.unlock')}
              icon="lock-open"
              onPress={gate}
            />
          </EmptyState>
        </Card>
      )}
    </ScrollBody>
  )
}

export function ToolsScreen(): ReactNode {
  const { t } = useTranslation()
  const [tool, setTool] = useState<Tool>('goal')
  const { id } = useActiveProfile()
  const { weight, height } = useSelect(settingsStore, (state) => state.units)
  // A number typed for one person, or in one unit, must not be saved under another.
  const draftKey = [tool, id, weight, height].join()
  const [drafts] = useState(() => new Map<string, FormDraft>())
  if (!drafts.has(draftKey)) drafts.set(draftKey, new Map())

  return (
    <Frame
      header={
        <>
          <TabHeader title={t('common.tabs.Tools')}>
            <ProfileChip />
          </TabHeader>
          <ChipTabs
            label={t('logs.tool')}
            choices={choicesOf(TOOLS, (each) => t(`logs.tools.${each}`))}
            value={tool}
            onChange={setTool}
          />
        </>
      }
    >
      <DraftContext key={draftKey} value={drafts.get(draftKey)}>
        <ToolBody tool={tool} />
      </DraftContext>
    </Frame>
  )
}
