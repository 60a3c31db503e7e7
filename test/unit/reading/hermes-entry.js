import { storedText } from '../../../reading/stored-text';

export default (pictures) => pictures.map(storedText);
