import type { Site } from '@brickbid/domain/contract';
import { siteOf } from '@brickbid/domain/geo';
import { useFormikContext } from 'formik';
import { RadioCards } from '@/components/input/RadioCards';
import { useEarlierSites } from '@/services/orders';
import type { CheckoutValues } from '@/validators/checkout';

export function EarlierSites() {
  const { data: sites = [] } = useEarlierSites();
  const { values, setValues } = useFormikContext<CheckoutValues>();
  if (sites.length === 0) return null;

  const isChosen = (site: Site) =>
    site.site_address === values.site_address &&
    site.site_lat === values.site?.lat &&
    site.site_lng === values.site.lng;

  function choose(address: string) {
    const site = sites.find((each) => each.site_address === address);
    if (!site) return;
    const { site_address, site_contact, access_options } = site;
    void setValues({ ...values, site: siteOf(site), site_address, site_contact, access_options });
  }

  return (
    <RadioCards
      label="Earlier sites"
      options={sites.map((site) => ({
        value: site.site_address,
        label: site.site_address,
        description: site.site_contact,
      }))}
      value={sites.find(isChosen)?.site_address}
      onChange={choose}
    />
  );
}
