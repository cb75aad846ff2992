import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useFormikContext } from 'formik';
import { useState } from 'react';
import { Dialog } from '../overlay/Dialog';

/** Asks before leaving a changed form. Stop rendering it once the form is saved. */
export function DiscardGuard() {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(useFormikContext().dirty, ({ data }) => setLeaving(data.action));

  return (
    <Dialog
      open={Boolean(leaving)}
      danger
      title="Discard your changes?"
      message="They have not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => leaving && navigation.dispatch(leaving)}
      onClose={() => setLeaving(undefined)}
    />
  );
}
