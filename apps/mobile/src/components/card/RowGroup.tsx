import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';

import { Card, Divider } from './Card';

/** One card of rows with a line between each. */
export function RowGroup({ children }: PropsWithChildren) {
  return (
    <Card flush>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider marginHorizontal="$lg" />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}
