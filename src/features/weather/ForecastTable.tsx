import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Measure } from '@core/format/units';
import { getRelativeDay } from '@core/weather/forecastDays';
import type { Forecast } from '@core/weather/types';
import { useCurrentTime } from '@features/common/useCurrentTime';
import { useFormatter } from '@features/common/useFormatter';
import { AppText } from '@ui/components/AppText';
import { Card } from '@ui/components/Card';
import { Divider } from '@ui/components/Divider';
import { Row } from '@ui/components/Layout';
import { spacing } from '@ui/tokens';

import { CellText, ForecastCells } from './ForecastCells';
import { ForecastRow } from './ForecastRow';

function ColumnHeader({ label, measure }: { label: string; measure: Measure }): ReactNode {
  const { units } = useFormatter();
  return (
    <>
      <CellText variant="caption" color="textSecondary">
        {label}
      </CellText>
      <CellText variant="caption" color="textSecondary">
        {units[measure].symbol}
      </CellText>
    </>
  );
}

/** Screen readers skip the header and the legend, because each row names its own values. */
export function ForecastTable({ forecast }: { forecast: Forecast }): ReactNode {
  const { t } = useTranslation();
  const currentTime = useCurrentTime();
  return (
    <Card style={styles.card}>
      <Row aria-hidden>
        <ForecastCells
          day={null}
          top={<ColumnHeader label={t('weather.top')} measure="temperature" />}
          base={<ColumnHeader label={t('weather.base')} measure="temperature" />}
          snow={<ColumnHeader label={t('weather.snow')} measure="snowDepth" />}
          wind={<ColumnHeader label={t('weather.wind')} measure="speed" />}
          freezing={<ColumnHeader label={t('weather.freezing')} measure="height" />}
        />
      </Row>
      <View role="list">
        {forecast.days.map((day) => (
          <Fragment key={day.date}>
            <ForecastRow day={day} relativeDay={getRelativeDay(forecast, day, currentTime)} />
            <Divider />
          </Fragment>
        ))}
      </View>
      <AppText aria-hidden variant="caption" color="textSecondary">
        {t('weather.legend')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.md, gap: spacing.sm } });
