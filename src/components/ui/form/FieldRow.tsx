import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Row } from '../Row';

interface FieldRowProps extends PropsWithChildren {
  minFieldWidth?: number;
}

/** Lays fields out in equal columns, or stacks them on a narrow screen or at a large font size. */
export function FieldRow({ minFieldWidth = 136, children }: FieldRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const cellStyle = { flexGrow: 1, flexShrink: 1, flexBasis: minFieldWidth * fontScale };
  return (
    <Row gap="md" align="flex-start" wrap>
      {Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}
    </Row>
  );
}
