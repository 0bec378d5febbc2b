import { addWording } from '.';
import * as en from './en/office';
import * as pl from './pl/office';

addWording({ en, pl });
