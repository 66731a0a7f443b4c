/** One configuration parameter of each kind. */
export const TEST_PARAMETERS = {
  size: {
    id: 'size',
    name: 'Size',
    kind: 'enum',
    defaultValue: '_1',
    options: [
      {value: '_1', name: 'Small'},
      {value: '_2', name: 'Large'},
    ],
  },
  length: {
    id: 'length',
    name: 'Length',
    kind: 'quantity',
    defaultValue: 100,
    minValue: 50,
    maxValue: 500,
    units: 'millimeter',
  },
  ribs: {id: 'ribs', name: 'Ribs', kind: 'boolean', defaultValue: false},
  mark: {id: 'mark', name: 'Mark', kind: 'string', defaultValue: ''},
};
