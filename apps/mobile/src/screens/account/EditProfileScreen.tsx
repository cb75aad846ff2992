import { router } from 'expo-router';
import { FormikProvider, useFormik } from 'formik';
import { useEffect } from 'react';
import { DiscardGuard } from '@/components/form/DiscardGuard';
import { FormError } from '@/components/form/FormError';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Screen } from '@/components/layout/Screen';
import { useMarket } from '@/services/market';
import { useMe, useUpdateMe } from '@/services/me';
import {
  contactSchema,
  profileValues,
  TRUCKER_FIELD_NAMES,
  truckerProfile,
  truckerSchema,
} from '@/validators/profile';
import { submitWith } from '@/validators/submit';
import { AreaFields, ContactFields, VehicleFields } from './profile/ProfileFields';

export function EditProfileScreen() {
  const me = useMe();
  const market = useMarket();
  const { mutateAsync: save, isSuccess: saved } = useUpdateMe();

  const form = useFormik({
    initialValues: profileValues(me, market),
    validationSchema: me.trucker ? truckerSchema(market) : contactSchema,
    onSubmit: me.trucker
      ? submitWith(truckerSchema(market), (values) => save(truckerProfile(values)), TRUCKER_FIELD_NAMES)
      : submitWith(contactSchema, ({ name, phone, company }) => save({ name, phone, company })),
  });

  useEffect(() => {
    if (saved) router.dismissTo('/profile');
  }, [saved]);

  return (
    <FormikProvider value={form}>
      <Screen
        title="Edit profile"
        back="/profile"
        footer={
          <>
            <FormError />
            <SubmitButton>
              {me.trucker?.approval === 'rejected' ? 'Resubmit for approval' : 'Save'}
            </SubmitButton>
          </>
        }
      >
        <ContactFields />
        {me.trucker && (
          <>
            <VehicleFields note="A new vehicle, capacity or plate needs approval again, and you can't bid until then." />
            <AreaFields />
          </>
        )}
        {!saved && <DiscardGuard />}
      </Screen>
    </FormikProvider>
  );
}
