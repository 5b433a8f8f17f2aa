import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Row } from '../Row';

const MIN_FIELD_WIDTH = 136;

/** Lays fields out in equal columns, or stacks them on a narrow screen or at a large font size. */
export function FieldRow({ children }: PropsWithChildren): ReactElement {
  const { fontScale } = useWindowDimensions();
  const cellStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_FIELD_WIDTH * fontScale };
  return (
    <Row gap="md" align="flex-start" wrap>
      {Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}
    </Row>
  );
}
