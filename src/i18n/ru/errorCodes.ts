import { dishwasherFaults } from './faults/dishwasher';
import { electronicsFaults } from './faults/electronics';
import { fridgeFaults } from './faults/fridge';
import { ovenFaults } from './faults/oven';
import { statusFaults } from './faults/status';
import { washerFaults } from './faults/washer';
import { waterFaults } from './faults/water';

export const errorCodes = {
  title: 'Код ошибки {{code}}',
  firstChecks: 'Что проверить сначала',
  similarCode: 'Похожий код: {{code}}',
  ambiguous: 'У этого кода несколько значений. Проверьте каждое.',
  diagnose: 'Спросить помощника',
  unknown: {
    title: 'Этого кода нет в справочнике',
    message:
      'Код {{code}} для этой техники {{brand}} не найден. Проверьте его или спросите помощника.',
    suggestion:
      'Убедитесь, что на дисплее именно {{code}}. Код с другой буквой может означать другую поломку.',
  },
  brandRequired: {
    title: 'Какая это марка?',
    message:
      'У разной техники один и тот же код значит разное. Укажите в заказе вид техники и марку.',
  },
  source: {
    manufacturer:
      'Из списка {{brand}} для рынка {{market}}. Коды зависят от серии: сверьтесь с сервисной инструкцией.',
    repair_site:
      'Из неофициального списка {{brand}} для рынка {{market}}. Коды зависят от серии: сверьтесь с сервисной инструкцией.',
  },
  market: { UK: 'Великобритании', US: 'США', UK_US: 'Великобритании и США' },
  credit: 'Данные: ApplianceDB, ODbL',
  history: {
    title: 'Что помогало раньше',
    repairCount_one: '{{count}} похожий ремонт',
    repairCount_few: '{{count}} похожих ремонта',
    repairCount_many: '{{count}} похожих ремонтов',
    repairCount_other: '{{count}} похожего ремонта',
    sameCodeCount_one: '{{count}} раз при этом коде',
    sameCodeCount_few: '{{count}} раза при этом коде',
    sameCodeCount_many: '{{count}} раз при этом коде',
    sameCodeCount_other: '{{count}} раза при этом коде',
    sameModelCount_one: '{{count}} раз на этой модели',
    sameModelCount_few: '{{count}} раза на этой модели',
    sameModelCount_many: '{{count}} раз на этой модели',
    sameModelCount_other: '{{count}} раза на этой модели',
    inStock: 'На складе: {{quantity}}',
    outOfStock: 'Нет на складе',
    notStocked: 'Не со склада',
    showOrders: 'Последние заказы',
    hideOrders: 'Скрыть заказы',
    failed: 'Не удалось загрузить похожие ремонты.',
  },
  faults: {
    ...waterFaults,
    ...washerFaults,
    ...dishwasherFaults,
    ...fridgeFaults,
    ...ovenFaults,
    ...electronicsFaults,
    ...statusFaults,
  },
};
