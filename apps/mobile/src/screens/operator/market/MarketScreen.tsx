import type { Market } from '@brickbid/domain/contract';
import { getCalendars, getLocales } from 'expo-localization';
import { router } from 'expo-router';
import { FormikProvider, useFormik } from 'formik';
import { useEffect, useState } from 'react';
import { Notice } from '@/components/feedback/Notice';
import { QueryView } from '@/components/feedback/QueryView';
import { DiscardGuard } from '@/components/form/DiscardGuard';
import { FormError } from '@/components/form/FormError';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Columns } from '@/components/layout/Columns';
import { Screen } from '@/components/layout/Screen';
import { useMarket } from '@/services/market';
import { useMarketOptions, useSaveMarket } from '@/services/operator';
import { marketSchema } from '@/validators/operator';
import { submitWith } from '@/validators/submit';
import { RegionFields } from './RegionFields';
import { YardFields } from './YardFields';

const FIELD_NAMES = { 'yard.address': 'address', 'yard.lat': 'point', 'yard.lng': 'point' };

function startingValues({ currency, time_zone, locale, yard, configured, currency_locked }: Market) {
  const place = { address: yard?.address ?? '', point: yard && { lat: yard.lat, lng: yard.lng } };
  if (configured) return { currency, time_zone, locale, ...place };

  const [device] = getLocales();
  return {
    // A browser knows no currency, and a guess could be fixed for good by the first product.
    currency: currency_locked ? currency : (device.currencyCode ?? ''),
    time_zone: getCalendars()[0].timeZone ?? time_zone,
    locale: device.languageTag,
    ...place,
  };
}

export function MarketScreen() {
  const market = useMarket();
  const options = useMarketOptions();
  const { mutateAsync: save, isSuccess } = useSaveMarket();
  const saved = isSuccess && market.configured;
  const [firstUse] = useState(!market.configured);
  const [initialValues] = useState(() => startingValues(market));

  const form = useFormik({
    initialValues,
    validationSchema: marketSchema,
    onSubmit: submitWith(
      marketSchema,
      ({ address, point, ...region }) =>
        save({ ...region, yard: address && point ? { address, ...point } : null }),
      FIELD_NAMES,
    ),
  });

  useEffect(() => {
    if (saved) router.dismissTo(firstUse ? '/operator/products' : '/profile');
  }, [saved, firstUse]);

  return (
    <FormikProvider value={form}>
      <Screen
        wide
        title={firstUse ? 'Set up your market' : 'Market settings'}
        back={firstUse ? undefined : '/profile'}
        footer={
          options.data && (
            <>
              <FormError />
              <SubmitButton $roomy={{ alignSelf: 'flex-end', minWidth: 240 }}>
                {firstUse ? 'Save and add products' : 'Save'}
              </SubmitButton>
            </>
          )
        }
      >
        {firstUse && (
          <Notice>These start from this device&apos;s own settings. Check them before you save.</Notice>
        )}
        <QueryView query={options}>
          {(choices) => <Columns first={<RegionFields options={choices} />} second={<YardFields />} />}
        </QueryView>
        {!saved && <DiscardGuard />}
      </Screen>
    </FormikProvider>
  );
}
