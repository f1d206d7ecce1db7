import { registerRootComponent } from 'expo';

import './preview.css';
import { BareNavigators } from './BareNavigators';
import { emulateFontScale } from './fontScale';
import { keepFocusOutOfHiddenViews } from './hiddenViews';
import { PhoneFrame } from './PhoneFrame';
import { App } from '../src/App';
import { seedSample } from './samples/seed';
import { createStandIns } from './standIns';

const options = new URLSearchParams(location.search);
const services = createStandIns(options);
if (options.has('fontScale')) emulateFontScale(Number(options.get('fontScale')));
keepFocusOutOfHiddenViews();

void seedSample(services, options.get('sample')).then(() =>
  registerRootComponent(() => (
    <PhoneFrame>
      {options.has('bare') ? <BareNavigators /> : <App services={services} />}
    </PhoneFrame>
  )),
);
