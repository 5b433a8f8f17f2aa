import type { ApplianceCategory } from '../../src/domain/enumerations';
import type { DemoText } from './dataSets';

export interface DemoAppliance {
  category: ApplianceCategory;
  brand: string;
  model: string;
  serial?: string;
}

export interface DemoClient {
  name: DemoText;
  phone: string;
  altPhone?: string;
  address: DemoText;
  notes?: DemoText;
  appliance: DemoAppliance;
}

export const CLIENTS = {
  ivanova: {
    name: [
      'Anna Ivanova',
      'Анна Иванова',
      'Анна-Анастасия Константиновна Иванова-Преображенская (управляющая апартаментами)',
    ],
    phone: '+79001234567',
    address: [
      'Lesnaya St 14, apt 52',
      'ул. Лесная, 14, кв. 52',
      'Московская область, Красногорск, бульвар Космонавтов-Испытателей, 114, корпус 12, подъезд 8, кв. 1052',
    ],
    notes: ['Door code 52K', 'Домофон 52К'],
    appliance: { category: 'washer', brand: 'Bosch', model: 'WLG 20160', serial: '4830 1127' },
  },
  smirnov: {
    name: ['Oleg Smirnov', 'Олег Смирнов'],
    phone: '+79005550211',
    altPhone: '+74955550211',
    address: ['Mira Ave 102, apt 7', 'пр. Мира, 102, кв. 7'],
    appliance: { category: 'fridge', brand: 'Atlant', model: 'XM 4021' },
  },
  orlova: {
    name: ['Marina Orlova', 'Марина Орлова'],
    phone: '+79005550322',
    address: ['Sadovaya St 8', 'ул. Садовая, 8'],
    appliance: { category: 'coffee_machine', brand: 'DeLonghi', model: 'ECAM 22.110' },
  },
  kim: {
    name: ['Pavel Kim', 'Павел Ким'],
    phone: '+79005550433',
    address: ['Rechnaya St 21, apt 90', 'ул. Речная, 21, кв. 90'],
    appliance: { category: 'dishwasher', brand: 'Electrolux', model: 'ESL 94200' },
  },
  volkova: {
    name: ['Elena Volkova', 'Елена Волкова'],
    phone: '+79005550544',
    address: ['Parkovaya St 5, apt 33', 'ул. Парковая, 5, кв. 33'],
    appliance: { category: 'air_conditioner', brand: 'Haier', model: 'HSU-09' },
  },
  belov: {
    name: ['Igor Belov', 'Игорь Белов'],
    phone: '+79005550655',
    address: ['Dachnaya St 17', 'ул. Дачная, 17'],
    appliance: { category: 'water_heater', brand: 'Ariston', model: 'ABS PRO R 80' },
  },
  yolkin: {
    name: ['Pyotr Yolkin', 'Пётр Ёлкин'],
    phone: '+79005550766',
    address: ['Shkolnaya St 40, apt 12', 'ул. Школьная, 40, кв. 12'],
    appliance: { category: 'washer', brand: 'Indesit', model: 'IWSC 5105' },
  },
  sokolova: {
    name: ['Daria Sokolova', 'Дарья Соколова'],
    phone: '+79005550877',
    address: ['Tsvetochnaya St 2, apt 64', 'ул. Цветочная, 2, кв. 64'],
    appliance: { category: 'washer', brand: 'LG', model: 'F1296ND3' },
  },
  zaitsev: {
    name: ['Viktor Zaitsev', 'Виктор Зайцев'],
    phone: '+79005550988',
    address: ['Zavodskaya St 11, apt 3', 'ул. Заводская, 11, кв. 3'],
    appliance: { category: 'fridge', brand: 'Stinol', model: '107 ER' },
  },
  karimova: {
    name: ['Alina Karimova', 'Алина Каримова'],
    phone: '+79005551099',
    address: ['Ozyornaya St 29, apt 118', 'ул. Озёрная, 29, кв. 118'],
    appliance: { category: 'oven', brand: 'Gorenje', model: 'BO 635' },
  },
  morozov: {
    name: ['Andrey Morozov', 'Андрей Морозов'],
    phone: '+79005551110',
    address: ['Vokzalnaya St 6, apt 41', 'ул. Вокзальная, 6, кв. 41'],
    appliance: { category: 'tv', brand: 'Samsung', model: 'UE43TU7090' },
  },
} satisfies Record<string, DemoClient>;

export type ClientKey = keyof typeof CLIENTS;
