import { Children, Fragment } from 'react';
import { Card } from './Card';
import { Divider } from './Divider';

/** A card that separates its children, usually ListItems, with dividers. */
export function ListCard({ children, ...cardProps }) {
  return (
    <Card isFlush {...cardProps}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider isInset />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}
