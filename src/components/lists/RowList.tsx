import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from './Divider';

/** Stacks rows with dividers between them. Their own padding replaces most of the card's. */
export function RowList({ children }: { children: ReactNode }) {
  return (
    <View style={styles.list}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { marginVertical: -10 } });
