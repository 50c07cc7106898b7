import { useTranslation } from 'react-i18next';

import { Notice } from '../Notice';

/** Why the user cannot reserve a resource that is limited to some groups, and whom to ask. */
export function RestrictionNotice({ resource: { rules, administrators } }) {
  const { t } = useTranslation();
  const names = administrators.map(({ displayName }) => displayName).join(', ');
  return (
    <Notice
      tone="warning"
      icon="lock-outline"
      message={t('resources.restriction.reason', {
        count: rules.allowedGroups.length,
        groups: rules.allowedGroups.join(', '),
      })}
      detail={
        names ? t('resources.restriction.ask', { names }) : t('resources.restriction.askOperator')
      }
    />
  );
}
