import { registerRootComponent } from 'expo';

import './preview.css';
import { PhoneFrame } from './PhoneFrame';
import { App } from '../src/App';
import { seedSample } from './samples/seed';
import { createStandIns } from './standIns';
import { TabFreezer } from './standIns/TabFreezer';
import { TabWrapperContext } from '../src/navigation/TabScene';

const options = new URLSearchParams(location.search);
const services = createStandIns(options);

void seedSample(services, options.get('sample')).then(() =>
  registerRootComponent(() => (
    <PhoneFrame>
      <TabWrapperContext value={TabFreezer}>
        <App services={services} />
      </TabWrapperContext>
    </PhoneFrame>
  )),
);
