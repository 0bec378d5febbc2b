import { addWording } from '.';
import * as en from './en/customer';
import * as pl from './pl/customer';

addWording({ en, pl });
