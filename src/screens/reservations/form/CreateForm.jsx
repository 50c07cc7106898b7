import { useState } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { ResourcePicker } from '../../../components/resources/ResourcePicker';
import { getDefaultInterval, getPreferredSlot } from '../../../utils/reservations/defaultInterval';
import { toReservationBody } from '../../../utils/reservations/reservationInput';
import { FormLayout } from './FormLayout';
import { DEFAULT_RECURRENCE, toApiRecurrence } from './recurrence';
import { RepeatField } from './RepeatField';
import { SeriesPreviewSheet } from './SeriesPreviewSheet';
import { useDefaultInterval } from './useDefaultInterval';
import { useDurationLimits, useReservationForm } from './useReservationForm';
import { useCreateReservation, useCreateSeries, usePreviewSeries } from './useSaveReservation';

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
        onChange();
      }}
    />
  );
  return (
    <Card>
      <Controller control={control} name="resourceId" render={renderPicker} />
    </Card>
  );
}

export function CreateForm({ params, resources }) {
  const { t } = useTranslation();
  const getLimits = useDurationLimits(resources);
  const [preferredSlot] = useState(() => getPreferredSlot(params, Date.now()));
  const { form, guard, showSavedReservation } = useReservationForm({
    getLimits,
    defaultValues: {
      resourceId: params.resourceId ?? null,
      interval: getDefaultInterval({ preferredSlot, limits: getLimits(params.resourceId) }),
      description: params.description ?? '',
      recurrence: DEFAULT_RECURRENCE,
    },
  });
  const { control } = form;
  const [resourceId, frequency] = useWatch({
    control,
    name: ['resourceId', 'recurrence.frequency'],
  });
  const limits = getLimits(resourceId);
  const isFlexible = params.isTimeFlexible ?? !params.start;
  const lockInterval = useDefaultInterval({ form, resourceId, preferredSlot, limits, isFlexible });

  const creation = useCreateReservation();
  const seriesPreview = usePreviewSeries();
  const seriesCreation = useCreateSeries();
  const [preview, setPreview] = useState(null);
  const mutation = frequency ? seriesPreview : creation;

  async function saveReservation(body) {
    const result = await creation.run(body);
    if (result.data) showSavedReservation(result.data, t('form.requested'));
    return result;
  }

  async function showPreview(body) {
    const result = await seriesPreview.run(body);
    if (result.data || result.error) setPreview(result.data ?? null);
    return result;
  }

  async function saveSeries(skipConflicts) {
    const { data, error } = await seriesCreation.run({ ...preview.body, skipConflicts });
    if (data) {
      setPreview(null);
      const skippedCount = data.skippedOccurrences.length;
      const key = skippedCount > 0 ? 'form.seriesRequestedWithSkipped' : 'form.seriesRequested';
      showSavedReservation(data.items[0], t(key, { count: data.items.length, skippedCount }));
    }
    // Another reservation has taken a date since the preview.
    if (error?.fieldErrors?.recurrence) await showPreview(preview.body);
  }

  function handleSubmit(values) {
    // A repeated Save must send the same times, although the first one may have occupied them.
    lockInterval();
    const body = { resourceId, ...toReservationBody(values) };
    if (!frequency) return saveReservation(body);
    seriesCreation.clearError();
    return showPreview({
      ...body,
      recurrence: toApiRecurrence(values.recurrence, values.interval.startDate),
    });
  }

  function clearErrors() {
    creation.clearError();
    seriesPreview.clearError();
  }

  return (
    <FormLayout
      title={t('form.createTitle')}
      subtitle={resources.find(({ id }) => id === params.resourceId)?.name}
      form={form}
      guard={guard}
      limits={limits}
      mutation={mutation}
      errorDetail={creation.error?.isOfflineCause && t('form.safeToRetry')}
      submitLabel={frequency && t('form.previewDates')}
      header={
        !params.resourceId && (
          <ResourceField control={control} resources={resources} onChange={clearErrors} />
        )
      }
      options={<RepeatField control={control} onChange={clearErrors} />}
      onIntervalChange={lockInterval}
      onSubmit={handleSubmit}
    >
      {preview && (
        <SeriesPreviewSheet
          occurrences={preview.occurrences}
          error={seriesCreation.error}
          isBusy={seriesCreation.isPending || seriesPreview.isPending}
          onConfirm={saveSeries}
          onClose={() => setPreview(null)}
        />
      )}
    </FormLayout>
  );
}
