import { FormikProvider, useFormik } from 'formik';
import { useState } from 'react';
import { Button } from '@/components/button/Button';
import { StepIndicator } from '@/components/feedback/StepIndicator';
import { FormError } from '@/components/form/FormError';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useFormField } from '@/components/form/useFormField';
import { RadioCards } from '@/components/input/RadioCards';
import { Screen } from '@/components/layout/Screen';
import { useHardwareBack } from '@/components/layout/useHardwareBack';
import { TextLink } from '@/components/text/TextLink';
import { useMarket } from '@/services/market';
import { useCreateProfile, useMe } from '@/services/me';
import { signOut } from '@/services/tokens';
import {
  areaSchema,
  contactSchema,
  profileValues,
  roleSchema,
  TRUCKER_FIELD_NAMES,
  truckerProfile,
  truckerSchema,
  vehicleSchema,
} from '@/validators/profile';
import { submitWith } from '@/validators/submit';
import { AreaFields, ContactFields, VehicleFields } from './profile/ProfileFields';

const ROLE_CHOICES = [
  {
    value: 'client',
    label: 'Client',
    icon: 'hammer-outline',
    description: 'I order bricks and choose who delivers them.',
  },
  {
    value: 'trucker',
    label: 'Trucker',
    icon: 'bus-outline',
    description: 'I bid for deliveries near my base.',
  },
] as const;

function RoleChoice() {
  const { value, error, onChange } = useFormField<string | null>('role');
  return (
    <>
      <RadioCards
        label="How will you use BrickBid?"
        hint="An account keeps its role."
        options={[...ROLE_CHOICES]}
        value={value}
        error={error}
        onChange={onChange}
      />
      <TextLink href="/profile/deletion" alignSelf="center" marginTop="auto">
        Request data deletion
      </TextLink>
    </>
  );
}

export function OnboardingScreen() {
  const me = useMe();
  const market = useMarket();
  const createProfile = useCreateProfile().mutateAsync;
  const [position, setPosition] = useState(0);

  const firstStep = { name: 'Role', schema: roleSchema, fields: <RoleChoice /> };
  const clientSteps = [firstStep, { name: 'Details', schema: contactSchema, fields: <ContactFields /> }];
  const truckerSteps = [
    ...clientSteps,
    {
      name: 'Vehicle',
      schema: vehicleSchema(market),
      fields: <VehicleFields note="The operator checks this before you can bid." />,
    },
    { name: 'Area', schema: areaSchema(market), fields: <AreaFields /> },
  ];
  const step = truckerSteps[position] ?? firstStep;
  const stepsFor = (role: string | null) => (role === 'trucker' ? truckerSteps : clientSteps);

  const finishClient = submitWith(contactSchema, ({ name, phone, company }) =>
    createProfile({ role: 'client', name, phone, company }),
  );
  const finishTrucker = submitWith(
    truckerSchema(market),
    (values) => createProfile({ role: 'trucker', ...truckerProfile(values) }),
    TRUCKER_FIELD_NAMES,
  );

  const form = useFormik({
    initialValues: { role: null as string | null, ...profileValues(me, market) },
    validationSchema: step.schema,
    async onSubmit(values, helpers): Promise<void> {
      if (position < stepsFor(values.role).length - 1) goTo(position + 1);
      else await (values.role === 'trucker' ? finishTrucker : finishClient)(values, helpers);
    },
  });
  const steps = stepsFor(form.values.role);

  function goTo(next: number) {
    // Each step starts with no errors showing.
    form.resetForm({ values: form.values });
    setPosition(next);
  }

  const stepBack = position > 0 ? () => goTo(position - 1) : undefined;
  useHardwareBack(stepBack);

  return (
    <FormikProvider value={form}>
      <Screen
        title="Your profile"
        subtitle={me.email}
        back={stepBack}
        right={
          <Button small variant="quiet" onPress={signOut}>
            Sign out
          </Button>
        }
        footer={
          <>
            <FormError />
            <SubmitButton>{position < steps.length - 1 ? 'Continue' : 'Finish'}</SubmitButton>
          </>
        }
      >
        <StepIndicator steps={steps.map(({ name }) => name)} current={position} />
        {step.fields}
      </Screen>
    </FormikProvider>
  );
}
