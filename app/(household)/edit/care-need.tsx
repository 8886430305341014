import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { CareWindowEditor } from '@/components/care/CareWindowEditor';
import { NotFoundScreen } from '@/components/feedback/NotFoundScreen';
import { STARTING_POINT_KEYS, STARTING_POINTS } from '@/lib/forms/careWindowForm';
import { dateSchema } from '@/lib/forms/dateSchema';

const paramsSchema = z
  .object({ id: z.string(), date: dateSchema, startingPoint: z.enum(STARTING_POINT_KEYS) })
  .partial();

export default function CareNeedRoute(): ReactElement {
  const { t } = useTranslation();
  const params = paramsSchema.safeParse(useLocalSearchParams());
  if (!params.success) return <NotFoundScreen />;

  const { id, date, startingPoint } = params.data;
  return (
    <CareWindowEditor
      entity="careNeed"
      savedId={id}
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
