// A phone has all its code on board, so the router's own start will do.
import 'expo-router/entry';
