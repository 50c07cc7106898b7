import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { RestrictionNotice } from '../../../components/resources/RestrictionNotice';
import { isAdministratorOf, useProfile } from '../../../hooks/account/useProfile';
import { useCurrentMinute } from '../../../hooks/useCurrentMinute';
import { toReservationBody } from '../../../utils/reservations/reservationInput';
import { isInstantFor, isRestricted } from '../../../utils/resources/resourceAccess';
import { toIntervalInput } from '../../../utils/time/intervalInput';
import { getPreferredSlot, isInProgress } from '../defaultInterval';
import { ResourcePicker } from '../picker/ResourcePicker';
import { CreateFlowSheet } from './CreateFlowSheet';
import { FormLayout } from './FormLayout';
import { OwnerField } from './OwnerField';
import { DEFAULT_RECURRENCE, toApiRecurrence } from './recurrence';
import { RepeatField } from './RepeatField';
import { useCreateFlow } from './useCreateFlow';
import { useDefaultInterval } from './useDefaultInterval';
import { useResourceLimits, useReservationForm } from './useReservationForm';

function ResourceField({ control, resources, onChange }) {
  const { t } = useTranslation();
  const renderPicker = ({ field, fieldState }) => (
    <ResourcePicker
      label={t('reservations.picker.label')}
      resources={resources}
      value={field.value}
      error={fieldState.error && t(fieldState.error.message)}
      onChange={(resourceId) => {
        field.onChange(resourceId);
        onChange(resourceId);
      }}
    />
  );
  return (
    <Card>
      <Controller control={control} name="resourceId" render={renderPicker} />
    </Card>
  );
}

/** `owner` is null while the user books for themselves. */
function createDefaultValues(params, limits, now) {
  const { start, end } = getPreferredSlot(params, limits, now);
  return {
    resourceId: params.resourceId ?? null,
    owner: null,
    interval: toIntervalInput(start, end),
    description: params.description ?? '',
    descriptionShared: params.descriptionShared ?? false,
    recurrence: DEFAULT_RECURRENCE,
  };
}

function toCreateBody(values) {
  const { resourceId, owner, recurrence, interval } = values;
  return {
    resourceId,
    ownerId: owner?.id,
    ...toReservationBody(values),
    recurrence: recurrence.frequency ? toApiRecurrence(recurrence, interval.startDate) : undefined,
  };
}

export function CreateForm({ params, resources }) {
  const { t } = useTranslation();
  const { user } = useProfile();
  const getLimits = useResourceLimits(resources);
  const now = useCurrentMinute();
  const { form, guard, showSavedReservation } = useReservationForm({
    getLimits,
    defaultValues: createDefaultValues(params, getLimits(params.resourceId), now),
  });
  const { control } = form;
  const [resourceId, owner, frequency] = useWatch({
    control,
    name: ['resourceId', 'owner', 'recurrence.frequency'],
  });
  const resource = resources.find(({ id }) => id === resourceId);
  const isInstant = Boolean(resource) && isInstantFor(resource, owner);
  const limits = getLimits(resourceId);
  const lockInterval = useDefaultInterval({ form, resourceId, params, limits, now });
  const flow = useCreateFlow(showSavedReservation);
  const mutation = frequency ? flow.seriesPreview : flow.creation;

  function handleSubmit(values) {
    // A repeated Save must send the same times, although the first one may have occupied them.
    lockInterval();
    return flow.submitBody(toCreateBody(values));
  }

  function handleResourceChange(newResourceId) {
    if (!isAdministratorOf(user, newResourceId)) form.setValue('owner', null);
    flow.clearErrors();
  }

  // The waitlist now holds the times, so leaving the form does not discard them.
  function handleWaitlistJoined() {
    lockInterval();
    form.reset(
      { ...form.formState.defaultValues, resourceId, interval: form.getValues('interval') },
      { keepValues: true },
    );
  }

  function getSubmitLabel() {
    if (frequency) return t('form.previewDates');
    return t(isInstant ? 'form.book' : 'common.save');
  }

  const header = (
    <>
      {!params.resourceId && (
        <ResourceField control={control} resources={resources} onChange={handleResourceChange} />
      )}
      {isAdministratorOf(user, resourceId) && (
        <OwnerField control={control} onChange={flow.clearErrors} />
      )}
      {resource && isRestricted(resource) && !owner && <RestrictionNotice resource={resource} />}
      {isInProgress(params, now) && !form.formState.dirtyFields.interval && (
        <Notice tone="brand" message={t('form.startMoved')} />
      )}
    </>
  );

  return (
    <FormLayout
      title={t('form.createTitle')}
      subtitle={params.resourceId && resource?.name}
      form={form}
      guard={guard}
      limits={limits}
      isInstant={isInstant}
      mutation={mutation}
      writeError={flow.creation.error ?? flow.seriesCreation.error}
      errorDetail={
        mutation === flow.creation && mutation.error?.isOfflineCause && t('form.safeToRetry')
      }
      submitLabel={getSubmitLabel()}
      header={header}
      options={
        <RepeatField
          control={control}
          error={flow.seriesPreview.error?.fieldErrors?.recurrence}
          onChange={flow.clearErrors}
        />
      }
      onIntervalChange={lockInterval}
      onWaitlistJoined={owner ? undefined : handleWaitlistJoined}
      onSubmit={handleSubmit}
    >
      <CreateFlowSheet flow={flow} isInstant={isInstant} />
    </FormLayout>
  );
}
