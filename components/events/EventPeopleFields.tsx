import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Field, Notice, SegmentedControl } from '@/components/ui';
import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { canChangeOwner } from '@/lib/domain/commands/events';
import { getPartner } from '@/lib/domain/householdView';
import type { CalendarEvent, Member } from '@/lib/domain/rows';
import { SHARED_OWNER_ID } from '@/lib/domain/rules/participants';
import { getFirstName } from '@/lib/formatting/getFirstName';
import type { EventSettings } from '@/lib/forms/eventForm';

type Requires = EventSettings['requires'];

const COUPLE_REQUIREMENTS: Requires[] = ['me', 'partner', 'both', 'either', 'none'];
const SOLE_MEMBER_REQUIREMENTS: Requires[] = ['me', 'none'];

interface RequiresFieldProps {
  value: Requires;
  partner: Member | null;
  onChange: (requires: Requires) => void;
}

function RequiresField({ value, partner, onChange }: RequiresFieldProps): ReactElement {
  const { t } = useTranslation();
  const requirements = partner ? COUPLE_REQUIREMENTS : SOLE_MEMBER_REQUIREMENTS;
  const name = partner && getFirstName(partner);
  // Without a partner, "both" and "either" mean the sole member.
  const shownValue = requirements.includes(value) ? value : 'me';
  const hasHint = shownValue === 'either' || shownValue === 'none';
  return (
    <Field
      label={t('events.requires.label')}
      hint={hasHint ? t(`events.requires.hints.${shownValue}`) : undefined}
    >
      <SegmentedControl
        label={t('events.requires.label')}
        options={requirements.map((requirement) => ({
          value: requirement,
          label: t(`events.requires.options.${requirement}`, { name }),
        }))}
        value={shownValue}
        onChange={onChange}
        isProportional={partner !== null}
      />
    </Field>
  );
}

interface OwnerFieldProps {
  value: string;
  partner: Member;
  isLocked: boolean;
  onChange: (ownerId: string) => void;
}

function OwnerField({ value, partner, isLocked, onChange }: OwnerFieldProps): ReactElement {
  const { t } = useTranslation();
  const { user } = useHouseholdView();
  const name = getFirstName(partner);
  const label = t('events.owner.label');

  if (isLocked) return <Field label={label} hint={t('events.owner.hints.locked', { name })} />;

  const isPartners = value === partner.id;
  const hint = t(`events.owner.hints.${value === user.id ? 'mine' : 'shared'}`, { name });
  return (
    <Field label={label} hint={isPartners ? undefined : hint}>
      <SegmentedControl
        label={label}
        options={[
          { value: user.id, label: t('events.owner.options.mine') },
          { value: partner.id, label: t('events.owner.options.partner', { name }) },
          { value: SHARED_OWNER_ID, label: t('events.owner.options.shared') },
        ]}
        value={value}
        onChange={onChange}
      />
      {isPartners && <Notice icon={Lock} text={t('events.owner.hints.partner', { name })} />}
    </Field>
  );
}

interface EventPeopleFieldsProps {
  settings: EventSettings;
  savedEvent?: CalendarEvent;
  onChange: (changes: Partial<EventSettings>) => void;
}

export function EventPeopleFields({
  settings,
  savedEvent,
  onChange,
}: EventPeopleFieldsProps): ReactElement {
  const view = useHouseholdView();
  const partner = getPartner(view);
  return (
    <>
      <RequiresField
        value={settings.requires}
        partner={partner}
        onChange={(requires) => onChange({ requires })}
      />
      {partner && (
        <OwnerField
          value={settings.ownerId}
          partner={partner}
          isLocked={savedEvent !== undefined && !canChangeOwner(view, savedEvent)}
          onChange={(ownerId) => onChange({ ownerId })}
        />
      )}
    </>
  );
}
