export {LengthField} from './LengthField';
export {QuantityField} from './QuantityField';
export {QuantityInput} from './QuantityInput';
