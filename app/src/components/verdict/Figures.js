// The fast/likely/top toggle, the best profit, and the table of marketplaces.
import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { marketById } from '@flipwren/common/markets';
import { Spacing } from '../../constants/theme';
import useAccount from '../../hooks/useAccount';
import useAction from '../../hooks/useAction';
import useSettings from '../../hooks/useSettings';
import { counted, dollars, shortDollars } from '../../services/formats';
import { figuresAt } from '../../utils/outlook';
import Badge from '../Badge';
import Card from '../Card';
import Column from '../Column';
import Notice from '../Notice';
import Profit from '../Profit';
import Row from '../Row';
import Segments from '../Segments';
import Txt from '../Txt';
import MarketTable from './MarketTable';

const SPEEDS = { fast: 'Fast', likely: 'Likely', top: 'Top' };

function Figures({ checkId, estimate, ownPrice, tagPrice, mostToPay }) {
  const { checks } = useAccount();
  const settings = useSettings();
  const [speed, setSpeed] = useState('likely');
  const { rows, otherRows, best, waitDays } = figuresAt(speed, { estimate, ownPrice }, tagPrice, settings);
  const dropOwnPrice = useAction(() => checks.update(checkId, { ownPrice: null }));

  return (
    <>
      {best ? (
        <Card role="group" aria-label="Best profit" style={estimate && styles.underSegments}>
          {estimate ? (
            <Segments label="Selling speed" options={SPEEDS} value={speed} onChange={setSpeed} />
          ) : null}
          <Row spread wrap style={styles.figures}>
            <Column gap="xxs" style={styles.profit}>
              <Txt variant="small" tone="muted">
                {best.profit < 0 ? 'Loss' : 'Profit'} on {marketById(best.market).name}
              </Txt>
              <Profit variant="hero" cents={best.profit} />
            </Column>
            <Column gap="xxs" style={styles.sale}>
              <Txt bold>Sells for {shortDollars(best.price)}</Txt>
              {waitDays === null ? null : (
                <Txt variant="small" tone="muted">
                  in about {counted(waitDays, 'day')}
                </Txt>
              )}
            </Column>
          </Row>
          <Row spread wrap>
            <Txt variant="small">
              {mostToPay === null
                ? `Under your ${shortDollars(settings.minProfit)} minimum even if free`
                : `${mostToPay >= tagPrice ? 'Still a Buy up to' : 'A Buy if you can get it for'} ${dollars(mostToPay)}`}
            </Txt>
            {estimate?.confidence === 'low' && !ownPrice ? <Badge tone="warning" text="Rough guess" /> : null}
          </Row>
        </Card>
      ) : (
        <Notice
          tone="warning"
          text={`None of your marketplaces ${rows.every((row) => row.refusal) ? 'takes' : 'has a price for'} this item.`}
        />
      )}
      {ownPrice && estimate ? (
        <Notice
          text="These figures follow your own price."
          action={{ title: 'Use estimate', onPress: dropOwnPrice.run }}
        />
      ) : null}
      <MarketTable rows={rows} otherRows={estimate ? otherRows : []} best={best} />
    </>
  );
}

export default memo(Figures);

const styles = StyleSheet.create({
  underSegments: { paddingTop: Spacing.xs },
  figures: { alignItems: 'flex-end' },
  profit: { maxWidth: '100%' },
  sale: { paddingBottom: Spacing.xs },
});
