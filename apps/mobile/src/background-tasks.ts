// A phone may wake the location task with no screen, so it is defined as the app's code loads.
import '@/services/location-sharing';
