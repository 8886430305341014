import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { CareWindowEditor } from '@/components/care/CareWindowEditor';
import { NotFoundScreen } from '@/components/feedback/NotFoundScreen';
import { useHouseholdView } from '@/contexts/HouseholdViewContext';
import { useOpenedRow } from '@/hooks/useOpenedRow';
import { STARTING_POINT_KEYS, STARTING_POINTS } from '@/lib/forms/careWindowForm';
import { dateSchema } from '@/lib/forms/dateSchema';

const paramsSchema = z
  .object({ id: z.string(), date: dateSchema, startingPoint: z.enum(STARTING_POINT_KEYS) })
  .partial();

export default function CareNeedRoute(): ReactElement {
  const { t } = useTranslation();
  const { data: params } = paramsSchema.safeParse(useLocalSearchParams());
  const { careNeeds } = useHouseholdView();
  const careNeed = useOpenedRow(params?.id ? careNeeds.get(params.id) : undefined);

  if (!params || (params.id !== undefined && !careNeed)) return <NotFoundScreen />;
  const { date, startingPoint } = params;
  return (
    <CareWindowEditor
      entity="careNeed"
      savedWindow={careNeed}
      presetValues={{
        ...(date && { recurrence: 'once', date }),
        ...(startingPoint && {
          name: t(`care.startingPoints.${startingPoint}`),
          ...STARTING_POINTS[startingPoint],
        }),
      }}
    />
  );
}
