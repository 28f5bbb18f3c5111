const EUROPEAN_UNION = 'AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IT LT LU LV MT NL PL PT RO SE SI SK';
// Parts of the Union that a device can report under a code of their own.
const UNION_TERRITORIES = 'AX EA GF GP IC MF MQ RE YT EU';
const REST_OF_EEA = 'IS LI NO';

export const CONSENT_REGIONS = `${EUROPEAN_UNION} ${UNION_TERRITORIES} ${REST_OF_EEA} GB CH`.split(' ');
