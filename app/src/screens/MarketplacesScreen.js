// Settings: which marketplaces count towards a verdict.
import Screen from '../components/Screen';
import MarketChecklist from '../components/settings/MarketChecklist';
import Txt from '../components/Txt';
import useAccount from '../hooks/useAccount';
import useAction from '../hooks/useAction';
import usePrompts from '../hooks/usePrompts';
import useSettings from '../hooks/useSettings';

export default function MarketplacesScreen() {
  const { preferences } = useAccount();
  const { toast } = usePrompts();
  const settings = useSettings();
  const choose = useAction((marketplaces) =>
    marketplaces.length > 0 ? preferences.save({ marketplaces }) : toast('Keep at least one marketplace'),
  );

  return (
    <Screen>
      <Txt tone="muted">Verdicts count only the places where you sell.</Txt>
      <MarketChecklist chosen={settings.marketplaces} onChange={choose.run} />
    </Screen>
  );
}
