// As much of React Native's JavaScript interface (JSI) as the audio library uses, over Node-API.
#pragma once
#include <jsi/jsi.h>
#include <node_api.h>

#include <vector>

using namespace facebook::jsi;

class NodeRuntime : public Runtime {
 public:
  NodeRuntime(napi_env env, napi_value scope) : env(env), scope(hold(scope)), traps(makeTraps()) {}

  /** Lets go of the objects that C++ has dropped, on whichever thread it did so. */
  void sweep() {
    std::scoped_lock lock(droppedLock);
    for (auto ref : std::exchange(dropped, {})) napi_delete_reference(env, ref);
  }

  Value fromNode(napi_value value) {
    switch (ask(napi_typeof, value)) {
      case napi_undefined: return Value();
      case napi_null: return Value(nullptr);
      case napi_boolean: return ask(napi_get_value_bool, value);
      case napi_number: return ask(napi_get_value_double, value);
      case napi_string: return make<String>(new Text(readText(value)));
      default: return hold(value);
    }
  }

  napi_value toNode(const Value &value) {
    if (value.isUndefined()) return ask(napi_get_undefined);
    if (value.isNull()) return ask(napi_get_null);
    if (value.isBool()) return ask(napi_get_boolean, value.getBool());
    if (value.isNumber()) return ask(napi_create_double, value.getNumber());
    return value.isString() ? key(getPointerValue(value)) : node(getPointerValue(value));
  }

  Object global() override { return hold(node(scope)); }
  std::string description() override { return "Node"; }
  bool isInspectable() override { return false; }

  PointerValue *cloneString(const PointerValue *p) override { return new Text(text(p)); }
  PointerValue *clonePropNameID(const PointerValue *p) override { return cloneString(p); }
  PointerValue *cloneObject(const PointerValue *p) override { return new Handle(env, node(p)); }

  PropNameID createPropNameIDFromAscii(const char *s, size_t n) override { return make<PropNameID>(new Text({s, n})); }
  PropNameID createPropNameIDFromUtf8(const uint8_t *s, size_t n) override { return createPropNameIDFromAscii((char *)s, n); }
  PropNameID createPropNameIDFromString(const String &s) override { return make<PropNameID>(new Text(utf8(s))); }
  String createStringFromAscii(const char *s, size_t n) override { return make<String>(new Text({s, n})); }
  String createStringFromUtf8(const uint8_t *s, size_t n) override { return createStringFromAscii((char *)s, n); }
  std::string utf8(const PropNameID &name) override { return text(getPointerValue(name)); }
  std::string utf8(const String &string) override { return text(getPointerValue(string)); }
  bool compare(const PropNameID &a, const PropNameID &b) override { return utf8(a) == utf8(b); }

  Object createObject() override { return hold(ask(napi_create_object)); }
  Value getProperty(const Object &o, const PropNameID &k) override { return get(o, k); }
  Value getProperty(const Object &o, const String &k) override { return get(o, k); }
  bool hasProperty(const Object &o, const PropNameID &k) override { return has(o, k); }
  bool hasProperty(const Object &o, const String &k) override { return has(o, k); }
  void setPropertyValue(const Object &o, const PropNameID &k, const Value &v) override { set(o, k, v); }
  void setPropertyValue(const Object &o, const String &k, const Value &v) override { set(o, k, v); }
  Array getPropertyNames(const Object &o) override { return hold(ask(napi_get_property_names, node(o))).getArray(*this); }

  bool isArray(const Object &o) const override { return ask(napi_is_array, node(o)); }
  bool isArrayBuffer(const Object &o) const override { return ask(napi_is_arraybuffer, node(o)); }
  bool isFunction(const Object &o) const override { return ask(napi_typeof, node(o)) == napi_function; }
  bool isHostObject(const Object &o) const override { return hostOf(node(o)) != nullptr; }

  Array createArray(size_t n) override { return hold(ask(napi_create_array_with_length, n)).getArray(*this); }
  size_t size(const Array &a) override { return ask(napi_get_array_length, node(a)); }
  Value getValueAtIndex(const Array &a, size_t i) override { return fromNode(ask(napi_get_element, node(a), i)); }
  void setValueAtIndexImpl(const Array &a, size_t i, const Value &v) override { check(napi_set_element(env, node(a), i, toNode(v))); }

  ArrayBuffer createArrayBuffer(std::shared_ptr<MutableBuffer> bytes) override {
    auto *owner = new auto(bytes);
    auto made = ask(napi_create_external_arraybuffer, bytes->data(), bytes->size(),
        [](napi_env, void *, void *held) { delete static_cast<decltype(bytes) *>(held); }, owner);
    return hold(made).getArrayBuffer(*this);
  }
  size_t size(const ArrayBuffer &b) override { return ask(napi_get_arraybuffer_info, node(b), nullptr); }
  uint8_t *data(const ArrayBuffer &b) override {
    void *start;
    check(napi_get_arraybuffer_info(env, node(b), &start, nullptr));
    return static_cast<uint8_t *>(start);
  }

  Object createObject(std::shared_ptr<HostObject> object) override {
    auto proxy = scope.getPropertyAsFunction(*this, "Proxy").callAsConstructor(*this, createObject(), traps);
    check(napi_wrap(env, toNode(proxy), new Host{env, object}, destroy<Host>, nullptr, nullptr));
    return proxy.getObject(*this);
  }
  std::shared_ptr<HostObject> getHostObject(const Object &o) override { return hostOf(node(o))->object; }
  void setExternalMemoryPressure(const Object &o, size_t bytes) override {
    if (auto *host = hostOf(node(o))) host->weigh(bytes);
  }

  Function createFunctionFromHostFunction(const PropNameID &, unsigned, HostFunctionType body) override {
    auto *callee = new Callee{*this, std::move(body)};
    auto made = ask(napi_create_function, nullptr, 0, enter, callee);
    check(napi_add_finalizer(env, made, callee, destroy<Callee>, nullptr, nullptr));
    return hold(made).getFunction(*this);
  }
  Value call(const Function &f, const Value &self, const Value *args, size_t n) override {
    return fromNode(ask(napi_call_function, toNode(self), node(f), n, toNodes(args, n).data()));
  }
  Value callAsConstructor(const Function &f, const Value *args, size_t n) override {
    return fromNode(ask(napi_new_instance, node(f), n, toNodes(args, n).data()));
  }

#include "unused.h"

 private:
  struct Text : PointerValue {
    explicit Text(std::string value) : value(std::move(value)) {}
    void invalidate() noexcept override { delete this; }
    std::string value;
  };
  struct Handle : PointerValue {
    Handle(napi_env env, napi_value value) { napi_create_reference(env, value, 1, &ref); }
    void invalidate() noexcept override {
      std::scoped_lock lock(droppedLock);
      dropped.push_back(ref);
      delete this;
    }
    napi_ref ref;
  };
  struct Host {
    ~Host() { weigh(0); }
    void weigh(int64_t bytes) {
      int64_t total;
      napi_adjust_external_memory(env, bytes - std::exchange(weight, bytes), &total);
    }
    napi_env env;
    std::shared_ptr<HostObject> object;
    int64_t weight = 0;
  };
  struct Callee {
    NodeRuntime &runtime;
    HostFunctionType body;
  };

  static inline std::mutex droppedLock;
  static inline std::vector<napi_ref> dropped;
  napi_env env;
  Object scope;
  Object traps;

  template <typename T>
  static void destroy(napi_env, void *data, void *) { delete static_cast<T *>(data); }

  void check(napi_status status) const {
    if (status == napi_ok) return;
    auto &self = const_cast<NodeRuntime &>(*this);
    if (!ask(napi_is_exception_pending)) throw JSINativeException("Node-API status " + std::to_string(status));
    throw JSError(self, self.fromNode(ask(napi_get_and_clear_last_exception)));
  }

  /** Calls a Node-API function whose last parameter receives its answer. */
  template <typename... Params, typename... Args>
  auto ask(napi_status (*function)(napi_env, Params...), Args... args) const
      -> std::remove_pointer_t<std::tuple_element_t<sizeof...(Args), std::tuple<Params...>>> {
    decltype(ask(function, args...)) answer;
    check(function(env, args..., &answer));
    return answer;
  }

  static const std::string &text(const PointerValue *p) { return static_cast<const Text *>(p)->value; }
  std::string readText(napi_value value) {
    std::string read(ask(napi_get_value_string_utf8, value, nullptr, 0), 0);
    ask(napi_get_value_string_utf8, value, read.data(), read.size() + 1);
    return read;
  }
  Object hold(napi_value value) { return make<Object>(new Handle(env, value)); }
  napi_value node(const PointerValue *p) const { return ask(napi_get_reference_value, static_cast<const Handle *>(p)->ref); }
  napi_value node(const Pointer &p) const { return node(getPointerValue(p)); }
  napi_value key(const PointerValue *p) { return ask(napi_create_string_utf8, text(p).data(), text(p).size()); }
  Value get(const Object &o, const Pointer &k) { return fromNode(ask(napi_get_property, node(o), key(getPointerValue(k)))); }
  bool has(const Object &o, const Pointer &k) { return ask(napi_has_property, node(o), key(getPointerValue(k))); }
  void set(const Object &o, const Pointer &k, const Value &v) { check(napi_set_property(env, node(o), key(getPointerValue(k)), toNode(v))); }

  std::vector<napi_value> toNodes(const Value *values, size_t n) {
    std::vector<napi_value> nodes;
    for (size_t i = 0; i < n; i++) nodes.push_back(toNode(values[i]));
    return nodes;
  }

  Host *hostOf(napi_value value) const {
    void *host = nullptr;
    napi_unwrap(env, value, &host);
    return static_cast<Host *>(host);
  }

  static napi_value enter(napi_env env, napi_callback_info info) {
    napi_value self, given[8];
    size_t count = std::size(given);
    void *data;
    napi_get_cb_info(env, info, &count, given, &self, &data);
    auto &[runtime, body] = *static_cast<Callee *>(data);
    try {
      Value args[std::size(given)];
      for (size_t i = 0; i < count; i++)
        if (runtime.ask(napi_typeof, given[i]) != napi_symbol) args[i] = runtime.fromNode(given[i]);
      return runtime.toNode(body(runtime, runtime.fromNode(self), args, count));
    } catch (const JSError &error) {
      napi_throw(env, runtime.toNode(error.value()));
    } catch (const std::exception &error) {
      napi_throw_error(env, nullptr, error.what());
    }
    return nullptr;
  }

  /** A host object is a Proxy, whose traps are given the proxy itself last. */
  Object makeTraps() {
    auto made = createObject();
    for (bool writes : {false, true}) {
      auto name = PropNameID::forAscii(*this, writes ? "set" : "get");
      set(made, name, createFunctionFromHostFunction(name, 0, [this, writes](auto &, auto &, const Value *args, size_t n) {
        if (!args[1].isString()) return Value();
        auto object = getHostObject(args[n - 1].getObject(*this));
        auto property = createPropNameIDFromString(args[1].getString(*this));
        if (!writes) return object->get(*this, property);
        object->set(*this, property, args[2]);
        return Value(true);
      }));
    }
    // As in Hermes, `in` is true of every name.
    auto name = PropNameID::forAscii(*this, "has");
    set(made, name, createFunctionFromHostFunction(name, 0, [](auto &&...) { return Value(true); }));
    return made;
  }
};
