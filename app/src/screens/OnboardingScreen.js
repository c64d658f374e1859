// First launch: where the user sells, what profit is worth their while, and the camera permission.
import { useCameraPermissions } from 'expo-camera';
import Button from '../components/Button';
import Notice from '../components/Notice';
import Screen from '../components/Screen';
import MarketChecklist from '../components/settings/MarketChecklist';
import MinProfitField from '../components/settings/MinProfitField';
import Txt from '../components/Txt';
import useAccount from '../hooks/useAccount';
import useForm from '../hooks/useForm';
import useSettings from '../hooks/useSettings';
import { centsFromText, priceProblem, textFromCents } from '../utils/money';

export default function OnboardingScreen() {
  const { preferences } = useAccount();
  const settings = useSettings();
  const [, requestCamera] = useCameraPermissions({ get: false });
  const form = useForm({
    initial: { marketplaces: settings.marketplaces, minProfit: textFromCents(settings.minProfit) },
    problemsOf: ({ minProfit }) => ({ minProfit: priceProblem(minProfit) }),
    async onSubmit({ marketplaces, minProfit }) {
      await requestCamera();
      await preferences.save({ marketplaces, minProfit: centsFromText(minProfit), onboarded: true });
    },
  });
  const { marketplaces } = form.values;
  const minProfit = form.field('minProfit');
  const holdUp =
    marketplaces.length === 0
      ? 'Choose at least one marketplace.'
      : minProfit.error && 'Check the minimum profit above.';

  const footer = (
    <>
      <Notice error={form.failure} />
      <Txt variant="small" tone={holdUp ? 'bad' : 'muted'} center>
        {holdUp || 'Next, allow the camera to snap your finds.'}
      </Txt>
      <Button
        title="Start checking"
        disabled={marketplaces.length === 0}
        busy={form.busy}
        onPress={form.submit}
      />
    </>
  );

  return (
    <Screen headerless footer={footer}>
      <Txt variant="title" role="heading">
        What’s a good flip for you?
      </Txt>
      <Txt tone="muted">Every verdict follows these two answers. You can change them in Settings.</Txt>
      <MinProfitField {...minProfit} onSubmitEditing={undefined} />
      <Txt variant="label">Where do you sell?</Txt>
      <MarketChecklist chosen={marketplaces} onChange={(chosen) => form.set('marketplaces', chosen)} />
    </Screen>
  );
}
